import type {PressableProps, TextProps} from 'react-native';

/** Props that affect a phone, and that react-native-web discards. */
export type NativeProps = Pick<PressableProps, 'accessible' | 'hitSlop'> &
  Pick<
    TextProps,
    | 'adjustsFontSizeToFit'
    | 'allowFontScaling'
    | 'maxFontSizeMultiplier'
    | 'minimumFontScale'
  >;

interface Fiber {
  memoizedProps: NativeProps | null;
  return: Fiber | null;
  stateNode: unknown;
}

/**
 * Merges the props of the components that rendered `element` as their root.
 * They leave no trace in the DOM, so this reads React's tree as React DevTools does.
 */
export function getNativeProps(element: Element): NativeProps {
  const key = Object.keys(element).find(name =>
    name.startsWith('__reactFiber$'),
  );
  let props: NativeProps = {};
  let fiber: Fiber | null = key ? Reflect.get(element, key).return : null;
  while (fiber && !(fiber.stateNode instanceof Element)) {
    props = {...fiber.memoizedProps, ...props};
    fiber = fiber.return;
  }
  return props;
}
