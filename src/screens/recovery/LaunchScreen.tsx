import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {JarIllustration} from '../../components/JarIllustration';
import {layout} from '../../theme/layout';
import {useTheme} from '../../theme/useTheme';

/** Continues the native launch screen while the stored data is read. */
export function LaunchScreen(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[
        layout.fill,
        layout.centered,
        {backgroundColor: colors.background},
      ]}>
      <JarIllustration />
    </View>
  );
}
