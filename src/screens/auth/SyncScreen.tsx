import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function SyncScreen(): ReactElement {
  return <Screen />;
}
