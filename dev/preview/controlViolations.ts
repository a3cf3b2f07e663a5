import {getNativeProps} from './emulation/nativeProps';

/** In points. Half a point is allowed for rounding. */
const MIN_TARGET_SIZE = 44;

// react-native-web gives every enabled `Pressable` a `tabindex` of 0.
const CONTROL_SELECTOR = '[tabindex="0"], a[href], button, input, textarea';
const ROLE_SELECTOR = '[role], a, button, input, textarea';

// An icon is a character of a private use area.
const ICON_PATTERN = /\p{Private_Use}/gu;

function isExposed(element: HTMLElement): boolean {
  return (
    element.checkVisibility({visibilityProperty: true}) &&
    !element.closest('[aria-hidden="true"], [inert]') &&
    // The focus traps of a modal.
    !element.matches('[role="none"], [role="presentation"]') &&
    getNativeProps(element).accessible !== false
  );
}

function getName(element: HTMLElement): string {
  const labelId = element.getAttribute('aria-labelledby');
  const labelElement = labelId ? document.getElementById(labelId) : element;
  const name = element.ariaLabel ?? labelElement?.textContent ?? '';
  return name.replace(ICON_PATTERN, '').trim();
}

function getTargetSize(element: HTMLElement): {width: number; height: number} {
  const {width, height} = element.getBoundingClientRect();
  const hitSlop = getNativeProps(element).hitSlop ?? 0;
  const {
    top = 0,
    right = 0,
    bottom = 0,
    left = 0,
  } = typeof hitSlop === 'number'
    ? {top: hitSlop, right: hitSlop, bottom: hitSlop, left: hitSlop}
    : hitSlop;
  return {
    width: Math.round(width + left + right),
    height: Math.round(height + top + bottom),
  };
}

function findViolations(element: HTMLElement): string[] {
  const name = getName(element);
  const {x, y} = element.getBoundingClientRect();
  const {width, height} = getTargetSize(element);
  // A phone draws its own switch, at the platform's size.
  const isTooSmall =
    Math.min(width, height) < MIN_TARGET_SIZE &&
    !element.matches('input[role="switch"]');

  const subject = name
    ? `"${name}"`
    : `Control at (${Math.round(x)}, ${Math.round(y)})`;
  return [
    !name && 'has no name',
    !element.matches(ROLE_SELECTOR) && 'has no role',
    isTooSmall && `has a target of ${width} x ${height}`,
  ].flatMap(problem => (problem ? `${subject} ${problem}` : []));
}

/** Checks each control for a role, a name and a target size, with `hitSlop`. */
export function findControlViolations(): string[] {
  return [...document.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)]
    .filter(isExposed)
    .flatMap(findViolations);
}
