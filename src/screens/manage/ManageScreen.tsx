import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function ManageScreen(): ReactElement {
  return <Screen />;
}
