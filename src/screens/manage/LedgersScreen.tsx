import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function LedgersScreen(): ReactElement {
  return <Screen />;
}
