import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function SavingsScreen(): ReactElement {
  return <Screen isTab />;
}
