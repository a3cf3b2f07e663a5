import path from 'node:path';

const configFile = path.resolve(__dirname, '../../dev/preview/vite.config.mts');

/**
 * Playwright's global setup: builds the preview and serves it on PREVIEW_PORT,
 * or on a free port. A build loads much faster than the dev server's modules.
 */
export default async function servePreview(): Promise<() => Promise<void>> {
  const {build, preview} = await import('vite');
  await build({configFile, logLevel: 'error'});
  const server = await preview({
    configFile,
    preview: {
      host: '127.0.0.1',
      port: Number(process.env.PREVIEW_PORT ?? 0),
      strictPort: true,
    },
  });
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];
  return () => server.close();
}
