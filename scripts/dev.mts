import {spawnSync} from 'node:child_process';
import {parseArgs} from 'node:util';

import {createConcurrently, Logger, LogOutput} from 'concurrently';

const {values: options} = parseArgs({
  options: {
    host: {type: 'string', default: '127.0.0.1'},
    'api-port': {type: 'string', default: '8000'},
    'metro-port': {type: 'string', default: '8081'},
    'preview-port': {type: 'string', default: '5173'},
  },
});
const {
  host,
  'api-port': apiPort,
  'metro-port': metroPort,
  'preview-port': previewPort,
} = options;

function hasServerPackages(): boolean {
  const {status} = spawnSync(
    'poetry',
    ['run', 'python', '-c', 'import fastapi'],
    {cwd: 'server'},
  );
  return status === 0;
}

const commands = [
  {
    name: 'preview',
    port: previewPort,
    command: 'vite -c dev/preview/vite.config.mts --strictPort --logLevel warn',
    env: {VITE_API_PORT: apiPort},
  },
  {
    name: 'metro',
    port: metroPort,
    command: 'react-native start --no-interactive',
  },
  ...(hasServerPackages()
    ? [
        {
          name: 'server',
          port: apiPort,
          command: 'poetry run python -m dev',
          cwd: 'server',
          // The server prints sign-in codes, which a pipe would otherwise delay.
          env: {PYTHONUNBUFFERED: '1'},
        },
      ]
    : []),
];

for (const {name, port} of commands) {
  console.log(`${name.padEnd(8)} http://${host}:${port}`);
}
if (!commands.some(({name}) => name === 'server')) {
  console.log(
    'The app runs offline. For sync, install Poetry and run "poetry -C server install".',
  );
}

// A command that fails leaves the others running.
const logger = new Logger({});
const {commands: processes, result} = createConcurrently(
  commands.map(({port, command, ...rest}) => ({
    ...rest,
    command: `${command} --host ${host} --port ${port}`,
  })),
  {
    logger,
    controllers: [new LogOutput({logger})],
    outputStream: process.stdout,
    prefixColors: 'auto',
  },
);
result.catch(() => {
  process.exitCode = 1;
});

// Ctrl-C reaches the server directly, and a second SIGINT would abort its shutdown.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => processes.forEach(child => child.kill('SIGTERM')));
}
