import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

// The other rules concern web documents, or markup that a phone never sees.
const RULES = [
  'aria-progressbar-name',
  'aria-roles',
  'color-contrast',
  'role-img-alt',
];

const MIN_CONTRAST = {expected: 4.5};

const OPTIONS = {
  runOnly: RULES,
  resultTypes: ['violations' as const],
  checks: {
    'color-contrast': {
      options: {
        // axe skips one-character text by default, and allows 3:1 for large text.
        ignoreLength: true,
        contrastRatio: {normal: MIN_CONTRAST, large: MIN_CONTRAST},
      },
    },
  },
};

export async function findAxeViolations(page: Page): Promise<string[]> {
  // axe cannot determine the background of text below an overlay.
  await page.locator('.system-bars').evaluate(element => element.remove());
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options(OPTIONS)
    .analyze();
  return violations.flatMap(({help, nodes}) =>
    nodes.map(({html, any: [check]}) => {
      const text = html.replace(/<[^>]*>/g, '') || html;
      return `"${text}": ${check?.message ?? help}`;
    }),
  );
}
