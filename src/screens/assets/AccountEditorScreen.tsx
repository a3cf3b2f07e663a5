import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function AccountEditorScreen(): ReactElement {
  return <Screen />;
}
