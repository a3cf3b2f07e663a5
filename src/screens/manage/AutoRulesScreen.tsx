import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function AutoRulesScreen(): ReactElement {
  return <Screen />;
}
