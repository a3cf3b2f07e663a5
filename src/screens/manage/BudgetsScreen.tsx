import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function BudgetsScreen(): ReactElement {
  return <Screen />;
}
