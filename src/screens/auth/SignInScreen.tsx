import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function SignInScreen(): ReactElement {
  return <Screen />;
}
