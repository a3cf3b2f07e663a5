import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// A first render also loads React Native's lazily required modules, which can
// exceed the default of one second.
configure({asyncUtilTimeout: 10_000});
