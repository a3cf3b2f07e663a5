import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = '.cache/bundles';
const DEVELOPMENT_MODULE_PATTERN = /^(dev|test|bench|scripts)\/|\.test\.tsx?$/;

const HERMESC_PATH = require.resolve(
  `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`,
);

function buildBundle(platform: string, bundlePath: string): void {
  execFileSync(
    'react-native',
    [
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      // As in the native builds, hermesc optimises the unminified source.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {TALLYJAR_API_URL: 'https://api.example.com', ...process.env},
    },
  );
}

function listModules(bundlePath: string): string[] {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return (sources as string[]).map(source => path.relative('.', source));
}

function compileBytecode(bundlePath: string): string {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    HERMESC_PATH,
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
  return bytecodePath;
}

function formatSize(filePath: string): string {
  return `${(fs.statSync(filePath).size / 1e6).toFixed(1)} MB`;
}

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  buildBundle(platform, bundlePath);
  const modules = listModules(bundlePath);
  const bytecodePath = compileBytecode(bundlePath);
  console.log(
    `${platform}: ${modules.length} modules, ${formatSize(bundlePath)} of JavaScript, ${formatSize(bytecodePath)} of bytecode`,
  );

  for (const modulePath of modules) {
    if (DEVELOPMENT_MODULE_PATTERN.test(modulePath)) {
      console.error(`The ${platform} release bundle contains ${modulePath}`);
      process.exitCode = 1;
    }
  }
}
