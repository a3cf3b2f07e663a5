import type {Notifier} from '../../src/services/types';

export interface DevNotifier extends Notifier {
  /** While true, the permission reads as denied whatever the system says. */
  isDenialSimulated: boolean;
}

export function createDevNotifier(phoneNotifier: Notifier): DevNotifier {
  const notifier: DevNotifier = {
    ...phoneNotifier,
    isDenialSimulated: false,
    getPermission: async () =>
      notifier.isDenialSimulated ? 'denied' : phoneNotifier.getPermission(),
    requestPermission: async () =>
      notifier.isDenialSimulated ? 'denied' : phoneNotifier.requestPermission(),
  };
  return notifier;
}
