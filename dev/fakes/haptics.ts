import type {Haptics} from '../../src/services/types';

export interface FakeHaptics extends Haptics {
  readonly triggered: Parameters<Haptics['trigger']>[0][];
}

export function createFakeHaptics(): FakeHaptics {
  const triggered: FakeHaptics['triggered'] = [];
  return {triggered, trigger: feedback => triggered.push(feedback)};
}
