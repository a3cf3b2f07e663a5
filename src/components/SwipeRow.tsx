import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useRef,
  useState,
} from 'react';
import {type AccessibilityProps, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {layout} from '../theme/layout';
import {SPACING} from '../theme/tokens';
import {createStyles, useTheme} from '../theme/useTheme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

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

  useEffect(() => {
    swipeableRef.current?.reset();
    setIsOpen(false);
  }, [recordId]);

  const runAction = (action?: SwipeAction): void => {
    swipeableRef.current?.close();
    action?.onPress();
  };

  const renderActions = (): ReactElement => (
    <View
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
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={runsOnSwipe ? 96 : 40}
      renderRightActions={renderActions}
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
  action: {minWidth: 76, gap: 2, paddingHorizontal: SPACING.sm},
  fullWidthAction: {
    flex: 1,
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.xl,
  },
  content: {backgroundColor: colors.surface},
}));
