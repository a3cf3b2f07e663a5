/** A vertical extent in the scroll view's content, in points. */
export interface Span {
  top: number;
  height: number;
}

const MARGIN = 12;

/** The nearest scroll offset that shows `field`, or its top if it is taller than `viewport`. */
export function getRevealOffset(field: Span, viewport: Span): number {
  const minOffset = field.top + field.height + MARGIN - viewport.height;
  const maxOffset = field.top - MARGIN;
  return Math.max(0, Math.min(Math.max(viewport.top, minOffset), maxOffset));
}
