import {AppState, Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {createBackgroundTasks} from './backgroundTasks';

jest.mock('react-native', () => ({
  AppState: {
    currentState: 'background',
    addEventListener: jest.fn(() => ({remove: jest.fn()})),
  },
  Platform: {OS: 'android'},
}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const mockFetch = BackgroundFetch as unknown as Record<
  'configure' | 'finish' | 'registerHeadlessTask',
  jest.Mock
>;

function registerTask(os: 'android' | 'ios', task = jest.fn()) {
  Platform.OS = os;
  const captureError = jest.fn();
  createBackgroundTasks({captureError}).register(task);
  return {task, captureError};
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('finishes a fetch event only after the task has settled', async () => {
  const {task} = registerTask('ios');
  task.mockResolvedValue(undefined);

  const eventPromise = mockFetch.configure.mock.lastCall[1]('task-1');
  expect(mockFetch.finish).not.toHaveBeenCalled();
  await eventPromise;

  expect(mockFetch.finish.mock.calls).toEqual([['task-1']]);
});

it('reports and finishes a headless task that fails', async () => {
  const error = new Error('storage failure');
  const {captureError} = registerTask(
    'android',
    jest.fn().mockRejectedValue(error),
  );

  await mockFetch.registerHeadlessTask.mock.lastCall[0]({
    taskId: 'task-1',
    timeout: false,
  });

  expect(captureError).toHaveBeenCalledWith(error);
  expect(mockFetch.finish).toHaveBeenCalledWith('task-1');
});

it('finishes a headless timeout without running the task', async () => {
  const {task} = registerTask('android');

  await mockFetch.registerHeadlessTask.mock.lastCall[0]({
    taskId: 'task-1',
    timeout: true,
  });

  expect(task).not.toHaveBeenCalled();
  expect(mockFetch.finish).toHaveBeenCalledWith('task-1');
});

it('schedules the Android job only once the app is active', () => {
  registerTask('android');
  expect(mockFetch.configure).not.toHaveBeenCalled();

  (AppState.addEventListener as jest.Mock).mock.lastCall[1]('active');

  expect(mockFetch.configure.mock.lastCall[0]).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});
