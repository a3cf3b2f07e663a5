import {useEffect, useRef} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Takes over Android's Back. The component that mounted last receives it. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  // A ref, because subscribing again would move this handler to the front.
  const onBackRef = useRef(onBack);
  useEffect(() => {
    onBackRef.current = onBack;
  });
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBackRef.current();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
