import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {useRecordOptions} from '../../../components/pickers/useRecordOptions';
import {ACCOUNT_TILES} from '../../../components/recordTiles';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useRecordNames} from '../../../hooks/useRecordNames';
import {useAppSelector} from '../../../store/hooks';
import {selectAccountsById} from '../../../store/records/catalogSelectors';
import {layout} from '../../../theme/layout';
import {SPACING} from '../../../theme/tokens';
import {useAccountPicker} from './useAccountPicker';
import type {EntryForm} from './useEntryForm';

interface TransferAccountsProps {
  form: EntryForm;
  isCompact: boolean;
}

export function TransferAccounts({
  form,
  isCompact,
}: TransferAccountsProps): ReactElement {
  const {t} = useTranslation();
  const pickAccount = useAccountPicker();
  const {listAccountOptions} = useRecordOptions();
  const {getAccountName} = useRecordNames();
  const accountsById = useAppSelector(selectAccountsById);
  const {accountId, toAccountId} = form.values;
  const {error} = form.getFieldProps('toAccountId');
  // A short window leaves this card about 70 points above the keypad.
  const scaleProps = isCompact ? {maxFontSizeMultiplier: 1.1} : {};

  const renderAccount = (name: 'accountId' | 'toAccountId'): ReactElement => {
    const id = form.values[name];
    const title = t(
      name === 'accountId'
        ? 'bookkeeping.editor.from'
        : 'bookkeeping.editor.to',
    );
    const text = id ? getAccountName(id) : t('bookkeeping.editor.choose');
    const kind = accountsById.get(id ?? '')?.kind;
    return (
      <Touchable
        aria-label={`${title}, ${text}`}
        onPress={() =>
          pickAccount({
            title,
            options: listAccountOptions(),
            value: id,
            onSelect: selectedId => form.changeValues({[name]: selectedId}),
          })
        }
        style={[styles.account, !isCompact && styles.regularAccount]}>
        {!isCompact && (
          <IconTile
            {...(kind ? ACCOUNT_TILES[kind] : {icon: 'plus', color: 'grey'})}
            size={48}
          />
        )}
        <Text variant="caption" color="textSecondary" {...scaleProps}>
          {title}
        </Text>
        <Text
          variant="bodyStrong"
          color={id ? 'text' : 'accentText'}
          align="center"
          {...scaleProps}
          numberOfLines={isCompact ? 1 : 2}>
          {text}
        </Text>
      </Touchable>
    );
  };

  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <View style={layout.row}>
        {renderAccount('accountId')}
        <IconButton
          icon="swap-horizontal"
          color="accentText"
          label={t('bookkeeping.editor.swapAccounts')}
          onPress={() =>
            form.changeValues({accountId: toAccountId, toAccountId: accountId})
          }
        />
        {renderAccount('toAccountId')}
      </View>
      {(error || !isCompact) && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'textSecondary'}
          align="center"
          {...scaleProps}
          style={isCompact ? styles.compactMessage : styles.message}>
          {error ?? t('bookkeeping.editor.transferHint')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 0},
  // The error comes first, because the card's end may be scrolled out of view.
  compactCard: {flexDirection: 'column-reverse'},
  compactMessage: {paddingTop: SPACING.xs},
  account: {flex: 1, alignItems: 'center', paddingVertical: SPACING.xs},
  regularAccount: {gap: SPACING.xs, paddingVertical: SPACING.lg},
  message: {paddingBottom: SPACING.md},
});
