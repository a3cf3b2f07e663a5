import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function AssetsScreen(): ReactElement {
  return <Screen isTab />;
}
