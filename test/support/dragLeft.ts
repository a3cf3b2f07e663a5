import type {Locator} from '@playwright/test';

/** Drags from the middle of `target`, and keeps the pointer down. */
export async function dragLeft(
  target: Locator,
  distance: number,
): Promise<void> {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) {
    throw new Error('target has no bounding box');
  }
  const {mouse} = target.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 - distance, box.y + box.height / 2, {
    steps: 12,
  });
}
