import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function CategoriesScreen(): ReactElement {
  return <Screen />;
}
