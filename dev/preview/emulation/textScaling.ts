import {Dimensions} from 'react-native';

import {getNativeProps} from './nativeProps';

// react-native-web sets `dir` on every outermost `Text` and on `TextInput`.
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';
const SCALED_ATTRIBUTE = 'data-scaled-text';

const SCALED_TEXT_CSS = `[${SCALED_ATTRIBUTE}] {
  font-size: calc(var(--font-size) * var(--scale)) !important;
  line-height: calc(var(--line-height) * var(--scale)) !important;
}`;

function getTextScale(element: Element, systemScale: number): number {
  const props = {
    ...getNativeProps(element.closest('[dir="auto"]') ?? element),
    ...getNativeProps(element),
  };
  return props.allowFontScaling === false
    ? 1
    : Math.min(systemScale, props.maxFontSizeMultiplier || Infinity);
}

function scaleTexts(elements: HTMLElement[], systemScale: number): void {
  // All sizes are read before any is written, because nested text inherits them.
  const baseSizes = elements.map(element => {
    const {fontSize, lineHeight} = getComputedStyle(element);
    return {element, fontSize, lineHeight};
  });
  for (const {element, fontSize, lineHeight} of baseSizes) {
    const scale = getTextScale(element, systemScale);
    element.style.setProperty('--font-size', fontSize);
    element.style.setProperty('--line-height', lineHeight);
    element.style.setProperty('--scale', String(scale));
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
}

function needsShrinking(element: HTMLElement): boolean {
  return (
    element.scrollWidth > element.clientWidth &&
    getNativeProps(element).adjustsFontSizeToFit === true
  );
}

function shrinkToFit(element: HTMLElement): void {
  const {clientWidth, scrollWidth, style} = element;
  if (scrollWidth > clientWidth) {
    const ratio = Math.max(
      (clientWidth - 1) / scrollWidth,
      getNativeProps(element).minimumFontScale ?? 0,
    );
    const scale = Number(style.getPropertyValue('--scale')) * ratio;
    style.setProperty('--scale', String(scale));
  }
}

/**
 * Applies the system's text size as a phone does, with `allowFontScaling`,
 * `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
 */
export function emulateTextScaling(systemScale: number): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(SCALED_TEXT_CSS);
  document.adoptedStyleSheets.push(styleSheet);

  Dimensions.get('window').fontScale = systemScale;
  Dimensions.addEventListener('change', ({window}) => {
    window.fontScale = systemScale;
  });

  new MutationObserver(() => {
    const texts = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
    texts.forEach(element => element.removeAttribute(SCALED_ATTRIBUTE));
    // Each write invalidates the layout, so at a scale of 1 only overflowing text is written.
    const scaledTexts =
      systemScale === 1 ? texts.filter(needsShrinking) : texts;
    scaleTexts(scaledTexts, systemScale);
    scaledTexts.filter(needsShrinking).forEach(shrinkToFit);
  }).observe(document.body, {
    attributeFilter: ['aria-hidden', 'class'],
    characterData: true,
    childList: true,
    subtree: true,
  });
}
