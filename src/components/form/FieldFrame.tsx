import {
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import {View} from 'react-native';
import {layout} from '../../theme/layout';
import {RADIUS, SPACING} from '../../theme/tokens';
import {createStyles} from '../../theme/useTheme';
import {Text} from '../Text';
import {FieldScrollerContext} from './FormScrollView';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  /** Each increase scrolls to the form's first field that has an `error`. */
  submissionCount?: number;
}

/** A field's label above its box, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  submissionCount = 0,
  isFocused = false,
  children,
}: PropsWithChildren<FieldFrameProps & {isFocused?: boolean}>): ReactElement {
  const styles = useStyles();
  const scroller = useContext(FieldScrollerContext);
  const fieldRef = useRef<View>(null);

  useEffect(
    () =>
      isFocused && fieldRef.current
        ? scroller?.trackField(fieldRef.current)
        : undefined,
    [isFocused, scroller],
  );

  const revealIfInvalid = useEffectEvent(() => {
    if (error && fieldRef.current) {
      scroller?.revealField(fieldRef.current);
    }
  });
  useEffect(() => {
    if (submissionCount > 0) {
      revealIfInvalid();
    }
  }, [submissionCount]);

  return (
    <View ref={fieldRef} style={styles.field}>
      <Text
        aria-hidden
        variant="captionStrong"
        color="textSecondary"
        style={styles.text}>
        {label}
      </Text>
      <View
        style={[
          layout.row,
          styles.box,
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}>
        {children}
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="error" style={styles.text}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  field: {gap: 6},
  text: {paddingHorizontal: SPACING.xs},
  box: {
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.error},
}));
