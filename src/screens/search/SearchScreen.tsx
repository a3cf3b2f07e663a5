import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function SearchScreen(): ReactElement {
  return <Screen />;
}
