import moment from 'moment';

import type {Clock} from '../../../src/services/types';
import type {PreviewOptions} from '../previewOptions';

/** Sets the safe-area insets, and draws a status bar and a home indicator. */
export function emulateSystemBars(
  {insetTop = 0, insetBottom = 0}: PreviewOptions,
  clock: Clock,
): void {
  const {style} = document.documentElement;
  style.setProperty('--inset-top', `${insetTop}px`);
  style.setProperty('--inset-bottom', `${insetBottom}px`);

  const element = document.createElement('div');
  element.className = 'system-bars';
  element.ariaHidden = 'true';
  element.dataset.time = moment(clock.now()).format('HH:mm');
  document.body.append(element);
}
