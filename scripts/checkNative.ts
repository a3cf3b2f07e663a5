import {checkAndroidProject} from './native/checkAndroidProject';
import {checkIosProject} from './native/checkIosProject';
import {checkAutolinking, checkCodegen} from './native/checkModules';

// These checks need no platform SDK, and compile no native code.
const errors = [
  ...checkAutolinking(),
  ...checkCodegen(),
  ...checkAndroidProject(),
  ...checkIosProject(),
];

errors.forEach(error => console.error(error));
process.exitCode = errors.length === 0 ? 0 : 1;
