import {type PropsWithChildren, type ReactElement, useEffect} from 'react';
import {Keyboard, Platform, StyleSheet, View} from 'react-native';
import {OverlayProvider} from '../../components/overlays/OverlayProvider';
import {useServices} from '../../context/ServicesContext';
import {useAppSelector} from '../../store/hooks';
import {selectIsLocked, selectIsLockEnabled} from '../../store/lock/lockSlice';
import {layout} from '../../theme/layout';
import {LaunchScreen} from '../recovery/LaunchScreen';
import {LockScreen} from './LockScreen';
import {useLockLifecycle} from './useLockLifecycle';

/** Keeps `children` mounted while locked, so that unlocking returns to the same screen and form. */
export function LockGate({children}: PropsWithChildren): ReactElement {
  const {screenPrivacy} = useServices();
  const pinStatus = useAppSelector(state => state.lock.pinStatus);
  const isLocked = useAppSelector(selectIsLocked);
  const isAppActive = useLockLifecycle();
  const isProtected = useAppSelector(selectIsLockEnabled);

  useEffect(() => {
    screenPrivacy.setEnabled(isProtected);
  }, [screenPrivacy, isProtected]);

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  if (pinStatus === 'loading') {
    return <LaunchScreen />;
  }
  return (
    <View style={layout.fill}>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[layout.fill, isLocked && styles.hidden]}>
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <OverlayProvider>
            <LockScreen isAppActive={isAppActive} />
          </OverlayProvider>
        </View>
      )}
      {/* iOS takes the app switcher's snapshot of whatever is on screen. */}
      {isProtected && !isAppActive && (
        <View style={StyleSheet.absoluteFill}>
          <LaunchScreen />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // On Android a hardware keyboard can focus a transparent view. On iOS it
  // cannot, and `display: none` would destroy the native navigation stack.
  hidden:
    Platform.OS === 'ios'
      ? {opacity: 0, pointerEvents: 'none'}
      : {display: 'none'},
});
