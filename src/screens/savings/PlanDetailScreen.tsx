import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function PlanDetailScreen(): ReactElement {
  return <Screen />;
}
