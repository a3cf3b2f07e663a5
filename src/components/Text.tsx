import {memo, type ReactElement, useEffect} from 'react';
import {
  AccessibilityInfo,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  type ColorName,
  MAX_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
  VARIANT_MAX_FONT_SCALES,
} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Keeps the text on one line by making it smaller. */
  shrinksToFit?: boolean;
}

const SHRINK_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  minimumFontScale: 0.5,
};

/** VoiceOver and TalkBack do not read out a new `alert` by themselves. */
function AlertText(textProps: NativeTextProps): ReactElement {
  const {children} = textProps;
  useEffect(() => {
    if (typeof children === 'string') {
      AccessibilityInfo.announceForAccessibility(children);
    }
  }, [children]);
  return <NativeText {...textProps} />;
}

export const Text = memo(function TextContent({
  variant = 'body',
  color = 'text',
  align,
  shrinksToFit = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const {colors} = useTheme();
  const BaseText = textProps.role === 'alert' ? AlertText : NativeText;
  return (
    <BaseText
      maxFontSizeMultiplier={VARIANT_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...(shrinksToFit && SHRINK_PROPS)}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
    />
  );
});
