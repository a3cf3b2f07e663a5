import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

import {parsePreviewOptions} from './previewOptions';
import {createIndexedDbStorage} from './services/indexedDbStorage';

const MIN_FRAMED_WINDOW_WIDTH = 720;

async function loadIconFont(): Promise<void> {
  const font = new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`);
  document.fonts.add(await font.load());
}

async function resetStoredData(): Promise<void> {
  localStorage.clear();
  await createIndexedDbStorage().clear();
  // A reload keeps the data written from now on.
  const url = new URL(location.href);
  url.searchParams.delete('reset');
  history.replaceState(null, '', url);
}

async function startPreview(): Promise<void> {
  const {reset, ...options} = parsePreviewOptions(location.search);
  const rootElement = document.getElementById('root')!;
  if (reset) {
    await resetStoredData();
  }
  if (options.frame ?? innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
    const {renderPhoneFrame} = await import('./panel/PhoneFrame');
    renderPhoneFrame(rootElement, options);
    return;
  }
  // Skia reads CanvasKit when it is imported, so the app is imported afterwards.
  await Promise.all([
    LoadSkiaWeb({locateFile: () => canvasKitUrl}),
    loadIconFont(),
  ]);
  const {startApp} = await import('./startApp');
  await startApp(rootElement, options);
}

window.tallyjarStarted = startPreview();
