import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../theme/layout';
import {MIN_TOUCH_SIZE} from '../theme/tokens';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface PeriodNavigatorProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  /** `step` is -1 or 1. */
  onStep(step: number): void;
  onPressTitle?(): void;
  hasPrevious?: boolean;
  hasNext?: boolean;
}

export function PeriodNavigator({
  title,
  previousLabel,
  nextLabel,
  onStep,
  onPressTitle,
  hasPrevious = true,
  hasNext = true,
}: PeriodNavigatorProps): ReactElement {
  const titleText = (
    <Text
      shrinksToFit
      variant="bodyStrong"
      aria-live="polite"
      style={layout.shrink}>
      {title}
    </Text>
  );
  return (
    <View style={styles.navigator}>
      <IconButton
        icon="chevron-left"
        label={previousLabel}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      {onPressTitle ? (
        <Touchable
          onPress={() => onPressTitle()}
          style={[layout.centered, styles.title]}>
          {titleText}
        </Touchable>
      ) : (
        titleText
      )}
      <IconButton
        icon="chevron-right"
        label={nextLabel}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: {flexDirection: 'row', alignItems: 'center', flexShrink: 1},
  title: {
    flexDirection: 'row',
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
});
