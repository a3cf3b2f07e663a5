import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../types';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export function createHaptics(): Haptics {
  return {trigger: feedback => trigger(FEEDBACK_TYPES[feedback])};
}
