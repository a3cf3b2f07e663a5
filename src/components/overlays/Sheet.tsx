import {type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {useDiscardConfirmation} from '../../hooks/useDiscardConfirmation';
import {layout} from '../../theme/layout';
import {RADIUS, SPACING} from '../../theme/tokens';
import {createStyles} from '../../theme/useTheme';
import {FormScrollView} from '../form/FormScrollView';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {OVERLAY_ANIMATION_MS, Scrim} from './Scrim';
import {DirtyIdsContext} from './useSheetDiscardGuard';

const DISMISS_DISTANCE = 80;

interface SheetProps {
  title: string;
  isScrollable?: boolean;
  /** Filled by `useSheetDiscardGuard` in the content. */
  dirtyIds: Set<string>;
  onClose(): void;
}

export function Sheet({
  title,
  isScrollable = true,
  dirtyIds,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useDiscardConfirmation();
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{translateY: dragDistance.get()}],
  }));
  const dismissSheet = async (): Promise<void> => {
    if (dirtyIds.size > 0) {
      dragDistance.set(withTiming(0));
      if (!(await confirmDiscard())) {
        return;
      }
    }
    onClose();
  };
  const dragGesture = usePanGesture({
    activeOffsetY: 10,
    onUpdate: event => {
      dragDistance.set(Math.max(0, event.translationY));
    },
    onDeactivate: () => {
      if (dragDistance.get() > DISMISS_DISTANCE) {
        scheduleOnRN(dismissSheet);
      } else {
        dragDistance.set(withTiming(0));
      }
    },
  });
  const contentStyle = [
    styles.content,
    {paddingBottom: insets.bottom + SPACING.lg},
  ];

  return (
    <>
      <Scrim onDismiss={dismissSheet} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          StyleSheet.absoluteFill,
          styles.container,
          {paddingTop: insets.top + SPACING.xl},
        ]}>
        <Animated.View
          entering={SlideInDown.duration(OVERLAY_ANIMATION_MS)}
          exiting={SlideOutDown.duration(OVERLAY_ANIMATION_MS)}
          style={layout.shrink}>
          <Animated.View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={dismissSheet}
            style={[styles.sheet, dragStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={[layout.row, styles.header]}>
                  <Text
                    role="heading"
                    variant="heading"
                    style={[layout.fill, styles.title]}>
                    {title}
                  </Text>
                  <IconButton
                    icon="close"
                    color="textSecondary"
                    label={t('common.actions.close')}
                    onPress={dismissSheet}
                  />
                </View>
              </View>
            </GestureDetector>
            <DirtyIdsContext.Provider value={dirtyIds}>
              {isScrollable ? (
                <FormScrollView contentStyle={contentStyle}>
                  {children}
                </FormScrollView>
              ) : (
                <View style={[contentStyle, layout.shrink]}>{children}</View>
              )}
            </DirtyIdsContext.Provider>
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  container: {justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    // In the dark theme, the scrim alone does not show the sheet's edge.
    boxShadow: `0 -1px 0 ${colors.divider}`,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  header: {
    paddingLeft: SPACING.lg + SPACING.xs,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  title: {paddingVertical: SPACING.sm},
  content: {gap: SPACING.md, paddingHorizontal: SPACING.lg},
}));
