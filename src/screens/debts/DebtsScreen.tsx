import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function DebtsScreen(): ReactElement {
  return <Screen />;
}
