import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

import getPort from 'get-port';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

interface ServerOptions {
  workerCount?: number;
  /** Server settings, such as ACCESS_TOKEN_LIFETIME_SECONDS. */
  env?: Record<string, string>;
}

export interface RunningServer {
  url: string;
  /** The parent of the worker processes. */
  pid: number;
  /** The latest sign-in code that the server sent to `email`. */
  getSignInCode(email: string): Promise<string>;
  /** Stops the server and drops its database. */
  stop(): Promise<void>;
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    response => response.ok,
    () => false,
  );
}

/** Starts the Python dev server on a free port, with a temporary database. */
export async function startServer({
  workerCount = 1,
  env,
}: ServerOptions = {}): Promise<RunningServer> {
  const port = await getPort({host: '127.0.0.1'});
  const url = `http://127.0.0.1:${port}`;
  const options = [`--port=${port}`, `--workers=${workerCount}`];
  const child = spawn(
    'poetry',
    ['run', 'python', '-m', 'dev', '--temporary-database', ...options],
    {cwd: SERVER_DIRECTORY, env: {...process.env, ...env}},
  );
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  await once(child, 'spawn');
  const closed = once(child, 'close');

  async function stop(): Promise<void> {
    child.kill('SIGTERM');
    await closed;
  }

  async function getSignInCode(email: string): Promise<string> {
    const query = new URLSearchParams({email});
    const response = await fetch(`${url}/dev/mailbox?${query}`);
    if (!response.ok) {
      throw new Error(`No sign-in code was sent to ${email}`);
    }
    return ((await response.json()) as {code: string}).code;
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`The server did not start at ${url}:\n${output}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return {url, pid: child.pid!, getSignInCode, stop};
}
