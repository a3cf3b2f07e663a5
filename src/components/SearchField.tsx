import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../theme/layout';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../theme/tokens';
import {createStyles} from '../theme/useTheme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {TextInput} from './TextInput';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChange,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={[layout.row, styles.field]}>
      <Icon name="magnify" size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('common.actions.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  field: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.surfaceVariant,
  },
}));
