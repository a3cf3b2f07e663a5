import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function StatisticsScreen(): ReactElement {
  return <Screen isTab />;
}
