import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {DialogOptions} from '../../context/OverlayContext';
import {layout} from '../../theme/layout';
import {RADIUS, SPACING} from '../../theme/tokens';
import {createStyles} from '../../theme/useTheme';
import {Button} from '../Button';
import {Text} from '../Text';
import {OVERLAY_ANIMATION_MS, Scrim} from './Scrim';

interface DialogProps extends DialogOptions {
  onAnswer(isConfirmed: boolean): void;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: DialogProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const cancelDialog = (): void => onAnswer(false);
  return (
    <>
      <Scrim onDismiss={cancelDialog} />
      <View
        style={[
          StyleSheet.absoluteFill,
          layout.centered,
          styles.container,
          {top: insets.top, bottom: insets.bottom},
        ]}>
        <Animated.View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={cancelDialog}
          entering={FadeIn.duration(OVERLAY_ANIMATION_MS)}
          style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.text}>
            <Text role="heading" variant="heading" align="center">
              {title}
            </Text>
            {message ? (
              <Text color="textSecondary" align="center">
                {message}
              </Text>
            ) : null}
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          {cancelLabel !== null && (
            <Button
              label={cancelLabel ?? t('common.actions.cancel')}
              variant="text"
              onPress={cancelDialog}
            />
          )}
        </Animated.View>
      </View>
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  container: {
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 340,
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  text: {gap: SPACING.sm, padding: SPACING.sm, paddingBottom: SPACING.lg},
}));
