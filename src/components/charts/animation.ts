import {Easing, type WithTimingConfig} from 'react-native-reanimated';

export const CHART_TIMING: WithTimingConfig = {
  duration: 280,
  easing: Easing.out(Easing.cubic),
};
