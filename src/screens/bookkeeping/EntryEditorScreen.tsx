import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function EntryEditorScreen(): ReactElement {
  return <Screen />;
}
