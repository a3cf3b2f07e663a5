import fs from 'node:fs';
import path from 'node:path';

import {chromium} from '@playwright/test';
import type {Reporter, TestCase, TestResult} from '@playwright/test/reporter';
import {chunk, escape, groupBy} from 'lodash-es';

import {getLaunchOptions} from '../support/chromium';

const SCREENS_PER_SHEET = 4;

const SHEET_CSS = `
  body { display: flex; gap: 12px; width: max-content; margin: 0; padding: 12px;
    background: #c8ccd3; font: 14px Roboto, sans-serif; }
  figure { width: min-content; margin: 0; }
  figcaption { height: 36px; overflow-wrap: anywhere; }
  img { display: block; zoom: 0.5; }`;

interface Screenshot {
  area: string;
  filePath: string;
  caption: string;
}

function renderFigure({filePath, caption}: Screenshot): string {
  const source = `data:image/png;base64,${fs.readFileSync(filePath, 'base64')}`;
  return `<figure><figcaption>${escape(caption)}</figcaption><img src="${source}"></figure>`;
}

/** Writes each area's screenshots side by side, to `sheets/<area>-<number>.png`. */
export default class ContactSheetReporter implements Reporter {
  private readonly screenshots: Screenshot[] = [];

  printsToStdio(): boolean {
    return false;
  }

  onTestEnd(test: TestCase, result: TestResult): void {
    const {area, screenshot} = Object.fromEntries(
      result.annotations.map(({type, description}) => [type, description]),
    );
    if (area && screenshot) {
      const prefix = result.status === 'passed' ? '' : 'FAILED: ';
      const caption = prefix + test.title;
      this.screenshots.push({area, filePath: screenshot, caption});
    }
  }

  async onEnd(): Promise<void> {
    const browser = await chromium.launch(getLaunchOptions());
    const page = await browser.newPage({viewport: {width: 320, height: 320}});
    for (const group of Object.values(groupBy(this.screenshots, 'area'))) {
      for (const [index, sheet] of chunk(group, SCREENS_PER_SHEET).entries()) {
        const {area, filePath} = sheet[0]!;
        const sheetPath = path.resolve(
          filePath,
          `../sheets/${area}-${index + 1}.png`,
        );
        await page.setContent(
          `<!doctype html><style>${SHEET_CSS}</style>${sheet.map(renderFigure).join('')}`,
        );
        await page.screenshot({path: sheetPath, fullPage: true});
        console.log(sheetPath);
      }
    }
    await browser.close();
  }
}
