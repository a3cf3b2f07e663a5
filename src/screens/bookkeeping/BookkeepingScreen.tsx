import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function BookkeepingScreen(): ReactElement {
  return <Screen isTab />;
}
