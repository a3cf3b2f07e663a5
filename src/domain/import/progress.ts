/**
 * Receives the completed fraction, from 0 to 1. The work waits for the returned
 * promise, so a listener yields to the UI by delaying and cancels by rejecting.
 */
export type ProgressListener = (fraction: number) => Promise<void>;

export const ignoreProgress: ProgressListener = () => Promise.resolve();

// About 30 ms of row parsing on Hermes.
const BATCH_SIZE = 500;

export async function forEachInBatches<Item>(
  items: readonly Item[],
  onProgress: ProgressListener,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  for (
    let startIndex = 0;
    startIndex < items.length;
    startIndex += BATCH_SIZE
  ) {
    await onProgress(startIndex / items.length);
    items
      .slice(startIndex, startIndex + BATCH_SIZE)
      .forEach((item, offset) => visit(item, startIndex + offset));
  }
}

/** Reports one step's progress as the part from `start` to `end` of the whole. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return fraction => onProgress(start + fraction * (end - start));
}
