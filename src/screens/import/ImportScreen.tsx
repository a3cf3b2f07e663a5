import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function ImportScreen(): ReactElement {
  return <Screen />;
}
