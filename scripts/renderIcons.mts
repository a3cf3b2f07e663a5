import {readFileSync} from 'node:fs';

import {chromium} from '@playwright/test';

import {getLaunchOptions} from '../test/support/chromium';

interface Icon {
  path: string;
  /** Width and height in pixels. */
  size: number;
  /** The jar's height as a fraction of `size`. */
  jarScale: number;
  /** CSS for the square behind the jar. */
  backgroundStyle?: string;
}

const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Tallyjar/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const LAUNCH_ICON_POINTS = 112;

const SQUARE_TILE = {jarScale: 0.7, backgroundStyle: 'background: #1976d2'};
const ROUNDED_TILE = {
  ...SQUARE_TILE,
  backgroundStyle: `${SQUARE_TILE.backgroundStyle}; border-radius: 22%`,
};

const ICONS: Icon[] = [
  {
    path: `${IOS_DIRECTORY}/AppIcon.appiconset/app-icon.png`,
    size: 1024,
    ...SQUARE_TILE,
  },
  {
    // iOS draws its own background behind the dark variant.
    path: `${IOS_DIRECTORY}/AppIcon.appiconset/app-icon-dark.png`,
    size: 1024,
    jarScale: SQUARE_TILE.jarScale,
  },
  ...[2, 3].map(scale => ({
    path: `${IOS_DIRECTORY}/LaunchIcon.imageset/launch-icon@${scale}x.png`,
    size: LAUNCH_ICON_POINTS * scale,
    ...ROUNDED_TILE,
  })),
  {path: 'assets/play-store-icon.png', size: 512, ...SQUARE_TILE},
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => [
    {
      path: `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
      size: 48 * scale,
      ...ROUNDED_TILE,
    },
    {
      // Launchers keep only a 66 dp circle of the 108 dp layer.
      path: `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher_foreground.png`,
      size: 108 * scale,
      jarScale: 0.45,
    },
    {
      path: `${ANDROID_DIRECTORY}/drawable-${density}/ic_notification.png`,
      size: 24 * scale,
      jarScale: 1,
    },
    {
      path: `${ANDROID_DIRECTORY}/drawable-${density}/launch_icon.png`,
      size: LAUNCH_ICON_POINTS * scale,
      ...ROUNDED_TILE,
    },
  ]),
];

const jarSvg = readFileSync('assets/jar.svg', 'utf8');
const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage();
for (const {path, size, jarScale, backgroundStyle = ''} of ICONS) {
  await page.setViewportSize({width: size, height: size});
  await page.setContent(`
    <style>
      div {position: fixed; inset: 0; display: grid; place-items: center; ${backgroundStyle}}
      svg {width: ${size * jarScale}px}
    </style>
    <div>${jarSvg}</div>`);
  await page.screenshot({path, omitBackground: true});
}
await browser.close();
