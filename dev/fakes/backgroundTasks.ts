import type {BackgroundTasks} from '../../src/services/types';

export interface FakeBackgroundTasks extends BackgroundTasks {
  /** Runs the registered task, as the system does when it grants time. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundTasks(): FakeBackgroundTasks {
  let registeredTask: (() => Promise<void>) | null = null;
  return {
    register(task) {
      registeredTask = task;
    },
    async runTask() {
      if (!registeredTask) {
        throw new Error('No background task is registered');
      }
      await registeredTask();
    },
  };
}
