import type {Locator, Page} from '@playwright/test';

import {createEntry} from '../factories';
import {expect, test} from '../support/fixtures';

interface Point {
  x: number;
  y: number;
}

const DRAG_STEP_COUNT = 8;

test.use({hasTouch: true, viewport: {width: 390, height: 700}});

test.beforeEach(async ({app}) => {
  await app.open({onboarded: true});
  await app.saveRecords({
    entries: [
      createEntry({occurredAt: '2027-03-08T09:00:00', amount: '90.00'}),
      createEntry({occurredAt: '2027-03-09T09:00:00', amount: '12.34'}),
      createEntry({
        occurredAt: '2027-03-11T09:00:00',
        amount: '56.78',
        categoryId: 'category.expense.transport',
        note: 'Train ticket',
      }),
    ],
  });
  await app.navigate('Tabs', {screen: 'Statistics'});
  await app.waitUntilIdle();
});

/** The ratios run from 0 to 1 across the chart's canvas. */
async function locatePoint(
  chart: Locator,
  xRatio: number,
  yRatio = 0.5,
): Promise<Point> {
  const {x, y, width, height} = (await chart.locator('canvas').boundingBox())!;
  return {x: x + width * xRatio, y: y + height * yRatio};
}

function locateWeekday(chart: Locator, weekdayIndex: number): Promise<Point> {
  return locatePoint(chart, (weekdayIndex + 0.5) / 7);
}

/** Playwright's touchscreen can only tap. */
async function dragFinger(page: Page, start: Point, end: Point): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
    const ratio = step / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: start.x + (end.x - start.x) * ratio,
          y: start.y + (end.y - start.y) * ratio,
        },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('a drag selects the point under the finger', async ({page}) => {
  const chart = page.getByRole('slider');
  await dragFinger(
    page,
    await locateWeekday(chart, 0),
    await locateWeekday(chart, 3),
  );
  await expect(chart).toHaveAttribute('aria-valuetext', 'Thu 11 Mar $56.78');
});

test('a tap selects a point', async ({page}) => {
  const chart = page.getByRole('slider');
  const {x, y} = await locateWeekday(chart, 1);
  await page.touchscreen.tap(x, y);
  await expect(chart).toHaveAttribute('aria-valuetext', 'Tue 9 Mar $12.34');
});

test('a vertical drag on the chart scrolls the page and keeps the selection', async ({
  page,
}) => {
  const chart = page.getByRole('slider');
  const start = await locateWeekday(chart, 3);
  await dragFinger(page, start, {x: start.x, y: start.y - 160});
  await expect
    .poll(async () => (await locateWeekday(chart, 3)).y)
    .toBeLessThan(start.y - 80);
  await expect(chart).toHaveAttribute('aria-valuetext', 'Mon 8 Mar $90.00');
});

test('a tap selects a slice, and a second one opens its entries', async ({
  page,
}) => {
  const pie = page.getByRole('img', {name: /^Pie chart of Categories/});
  await pie.evaluate(element => element.scrollIntoView({block: 'center'}));
  const {x, y} = await locatePoint(pie, 0.07);
  await page.touchscreen.tap(x, y);
  await expect(pie).toContainText('Transport36%');
  // After a touch, the browser would also send a click to the screen that opens.
  await page.mouse.click(x, y);
  await expect(page.getByRole('heading', {name: 'Transport'})).toBeVisible();
});
