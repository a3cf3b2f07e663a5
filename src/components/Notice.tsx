import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../theme/layout';
import {type ColorName, RADIUS, SPACING} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type NoticeTone = 'info' | 'warning' | 'error';

const TONES: Record<
  NoticeTone,
  {fill: ColorName; color: ColorName; icon: IconName}
> = {
  info: {
    fill: 'primaryContainer',
    color: 'accentText',
    icon: 'information-outline',
  },
  warning: {
    fill: 'warningContainer',
    color: 'warningText',
    icon: 'alert-outline',
  },
  error: {fill: 'errorContainer', color: 'error', icon: 'alert-circle-outline'},
};

interface NoticeProps {
  message: string;
  tone?: NoticeTone;
  icon?: IconName;
  action?: {label: string; onPress(): void};
  onDismiss?(): void;
}

export function Notice({
  message,
  tone = 'info',
  icon,
  action,
  onDismiss,
}: NoticeProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {fill, color, icon: defaultIcon} = TONES[tone];
  return (
    <View style={[styles.notice, {backgroundColor: colors[fill]}]}>
      <View style={[layout.row, styles.message]}>
        <Icon name={icon ?? defaultIcon} size={20} color={color} />
        <Text
          role={tone === 'error' ? 'alert' : undefined}
          variant="caption"
          style={layout.fill}>
          {message}
        </Text>
      </View>
      <View style={styles.actions}>
        {onDismiss && (
          <Button
            variant="text"
            size="compact"
            label={t('common.actions.dismiss')}
            onPress={onDismiss}
          />
        )}
        {action && <Button {...action} variant="text" size="compact" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.card,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'flex-end',
  },
  message: {flexGrow: 1, flexBasis: 200, padding: SPACING.md},
});
