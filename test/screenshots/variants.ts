import type {Language} from '../../src/types/language';
import type {PreviewDriver} from '../support/PreviewDriver';
import type {Scene} from './scene';
import type {SceneSelection} from './sceneSelection';

/** The phone's settings under which a scene is shown. */
export interface Variant {
  theme: 'light' | 'dark';
  language: Language;
  /** `<width>x<height>`, in points. */
  size: string;
  textScale: number;
}

const DEFAULT_VARIANT: Variant = {
  theme: 'light',
  language: 'en',
  size: '390x844',
  textScale: 1,
};

// Shorter phones have a home button and a plain status bar.
const MIN_NOTCHED_HEIGHT = 780;

export function listVariants(selection: SceneSelection): Variant[] {
  return selection.theme.flatMap(theme =>
    selection.language.flatMap(language =>
      selection.size.flatMap(size =>
        selection['text-scale'].map(textScale => ({
          theme,
          language,
          size,
          textScale,
        })),
      ),
    ),
  );
}

/** Appends what differs from the default, as in `savings-empty.dark.1.5x`. */
export function formatVariantName(sceneId: string, variant: Variant): string {
  const suffixes = (['theme', 'language', 'size', 'textScale'] as const)
    .filter(key => variant[key] !== DEFAULT_VARIANT[key])
    .map(key => (key === 'textScale' ? `${variant[key]}x` : variant[key]));
  return [sceneId, ...suffixes].join('.');
}

export async function openScene(
  app: PreviewDriver,
  scene: Scene,
  {theme, language, size, textScale}: Variant,
): Promise<void> {
  const [width = 0, height = 0] = size.split('x').map(Number);
  const isNotched = height >= MIN_NOTCHED_HEIGHT;
  await app.page.setViewportSize({width, height});
  await app.page.emulateMedia({colorScheme: theme});
  await app.open({
    onboarded: true,
    language,
    textScale,
    insetTop: isNotched ? 47 : 20,
    insetBottom: isNotched ? 34 : 0,
    ...scene.options,
  });
  if (scene.records) {
    await app.saveRecords(scene.records);
  }
  await scene.prepare?.(app.page, app);
  await app.waitUntilIdle();
}
