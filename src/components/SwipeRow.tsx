import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {
  type AccessibilityProps,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {layout} from '../theme/layout';
import {SPACING} from '../theme/tokens';
import {createStyles, useTheme} from '../theme/useTheme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Holds every label at a font scale of 1. */
const MIN_ACTION_WIDTH = 76;

export interface SwipeAction {
  label: string;
  icon: IconName;
  fill: 'primary' | 'dangerFill' | 'successFill';
  onPress(): void;
}

/** Spread on the row inside `SwipeRow`, to offer its actions to screen readers. */
export function getAccessibilityActionProps(
  actions: SwipeAction[],
): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({label}) => ({name: label, label})),
    onAccessibilityAction: ({nativeEvent}) =>
      actions.find(({label}) => label === nativeEvent.actionName)?.onPress(),
  };
}

/** Transparent at rest, because the actions' fill would show at a card's rounded corners. */
function ActionPanel({
  translation,
  style,
  ...viewProps
}: ViewProps & {translation: SharedValue<number>}): ReactElement {
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: translation.get() < 0 ? 1 : 0,
  }));
  return <Animated.View {...viewProps} style={[style, visibilityStyle]} />;
}

interface SwipeRowProps {
  /** Closes the row when a list recycles it for another record. */
  recordId: string;
  actions: SwipeAction[];
  /** Runs the first action as soon as the swipe ends, without a tap. */
  runsOnSwipe?: boolean;
}

/** Reveals `actions` when the row is swiped to the left. */
export function SwipeRow({
  recordId,
  actions,
  runsOnSwipe = false,
  children,
}: PropsWithChildren<SwipeRowProps>): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);
  // The buttons mount on the first drag, because most rows are never swiped. Swipeable
  // measures their width before that, so large text, which widens them, mounts them at once.
  const [wasDragged, setWasDragged] = useState(false);
  const {fontScale} = useWindowDimensions();
  const rendersButtons = wasDragged || fontScale > 1;

  const resetRow = useEffectEvent(() => {
    swipeableRef.current?.reset();
    // `reset` leaves an open row's tap gesture enabled, which cancels presses.
    if (isOpen) {
      swipeableRef.current?.close();
      setIsOpen(false);
    }
  });
  useEffect(() => resetRow(), [recordId]);

  const runAction = (action?: SwipeAction): void => {
    swipeableRef.current?.close();
    action?.onPress();
  };

  const renderActions = (
    _progress: SharedValue<number>,
    translation: SharedValue<number>,
  ): ReactElement => (
    <ActionPanel
      translation={translation}
      aria-hidden={!isOpen}
      style={[styles.actions, runsOnSwipe && layout.fill]}>
      {actions.map(action => (
        <Touchable
          key={action.label}
          aria-label={action.label}
          focusable={isOpen}
          onPress={() => runAction(action)}
          style={[
            layout.centered,
            styles.action,
            runsOnSwipe && styles.fullWidthAction,
            {backgroundColor: colors[action.fill]},
          ]}>
          <Icon name={action.icon} size={22} color="onPrimary" />
          <Text shrinksToFit variant="smallStrong" color="onPrimary">
            {action.label}
          </Text>
        </Touchable>
      ))}
    </ActionPanel>
  );

  const renderPlaceholder = (): ReactElement => (
    <View
      style={
        runsOnSwipe ? layout.fill : {width: actions.length * MIN_ACTION_WIDTH}
      }
    />
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={runsOnSwipe ? 96 : 40}
      renderRightActions={rendersButtons ? renderActions : renderPlaceholder}
      onSwipeableOpenStartDrag={() => setWasDragged(true)}
      onSwipeableWillOpen={() =>
        runsOnSwipe ? runAction(actions[0]) : setIsOpen(true)
      }
      onSwipeableWillClose={() => setIsOpen(false)}
      childrenContainerStyle={styles.content}>
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles(({colors}) => ({
  actions: {flexDirection: 'row'},
  action: {minWidth: MIN_ACTION_WIDTH, gap: 2, paddingHorizontal: SPACING.sm},
  fullWidthAction: {
    flex: 1,
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.xl,
  },
  content: {backgroundColor: colors.surface},
}));
