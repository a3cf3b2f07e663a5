import type {
  NotificationPermission,
  Notifier,
  ReminderId,
  ReminderText,
} from '../../src/services/types';

export interface FakeNotifier extends Notifier {
  readonly scheduled: Map<ReminderId, {time: string; text: ReminderText}>;
  permission: NotificationPermission;
  /** The user's answer to the prompt, which only `undetermined` shows. */
  promptResponse: 'granted' | 'denied';
  openSettingsCount: number;
  /** A press without a listener launches the app: the next listener gets it. */
  simulatePress(id: ReminderId): void;
}

export function createFakeNotifier(): FakeNotifier {
  const listeners = new Set<(id: ReminderId) => void>();
  let launchReminderId: ReminderId | null = null;

  const notifier: FakeNotifier = {
    scheduled: new Map(),
    permission: 'undetermined',
    promptResponse: 'granted',
    openSettingsCount: 0,
    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'undetermined') {
        notifier.permission = notifier.promptResponse;
      }
      return notifier.permission;
    },
    async schedule(id, time, text) {
      notifier.scheduled.set(id, {time, text});
    },
    async cancel(id) {
      notifier.scheduled.delete(id);
    },
    async openSettings() {
      notifier.openSettingsCount += 1;
    },
    subscribeToPresses(listener) {
      listeners.add(listener);
      if (launchReminderId) {
        notifier.simulatePress(launchReminderId);
      }
      return () => listeners.delete(listener);
    },
    simulatePress(id) {
      launchReminderId = listeners.size === 0 ? id : null;
      listeners.forEach(listener => listener(id));
    },
  };
  return notifier;
}
