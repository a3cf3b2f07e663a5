import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {usePickers} from '../../../components/pickers/usePickers';
import {useRecordOptions} from '../../../components/pickers/useRecordOptions';
import {useFormat} from '../../../context/FormatContext';
import {useOverlays} from '../../../context/OverlayContext';
import {useServices} from '../../../context/ServicesContext';
import {listEntryLabels} from '../../../domain/bookkeeping/entryDraft';
import {
  combineDateAndTime,
  getDate,
  getTime,
  toLocalDateTime,
} from '../../../domain/dates';
import {useRecordNames} from '../../../hooks/useRecordNames';
import {useAppSelector} from '../../../store/hooks';
import {selectLabelsById} from '../../../store/records/catalogSelectors';
import {layout} from '../../../theme/layout';
import {EntryLabelEditor} from './EntryLabelEditor';
import {useAccountPicker} from './useAccountPicker';
import type {EntryForm} from './useEntryForm';

/** The account, the date, the time and the labels, each of which opens a sheet. */
export function DetailChips({form}: {form: EntryForm}): ReactElement {
  const {t} = useTranslation();
  const {formatRelativeDate} = useFormat();
  const {clock} = useServices();
  const {showSheet} = useOverlays();
  const {pickDate, pickTime} = usePickers();
  const pickAccount = useAccountPicker();
  const {listOptionalAccountOptions} = useRecordOptions();
  const {getAccountName} = useRecordNames();
  const labelsById = useAppSelector(selectLabelsById);
  const {type, accountId, labelIds} = form.values;
  const occurredAt = form.values.occurredAt ?? toLocalDateTime(clock.now());
  const date = getDate(occurredAt);
  const time = getTime(occurredAt);
  const labelNames = listEntryLabels(labelIds, labelsById)
    .map(label => label.name)
    .join(' · ');
  const accountTitle = t('common.fields.account');
  const labelsTitle = t('bookkeeping.labels.title');

  const showAccounts = (): void =>
    pickAccount({
      title: accountTitle,
      options: listOptionalAccountOptions(),
      value: accountId,
      onSelect: id => form.changeValues({accountId: id}),
    });
  const showDates = (): void =>
    pickDate({
      title: t('common.fields.date'),
      value: date,
      onSelect: nextDate =>
        form.changeValues({occurredAt: combineDateAndTime(nextDate, time)}),
    });
  const showTimes = (): void =>
    pickTime({
      title: t('common.fields.time'),
      value: time,
      onSelect: nextTime =>
        form.changeValues({occurredAt: combineDateAndTime(date, nextTime)}),
    });
  const showLabels = (): void =>
    showSheet({
      title: labelsTitle,
      renderContent: close => (
        <EntryLabelEditor
          initialLabelIds={labelIds}
          onChange={ids => form.changeValues({labelIds: ids})}
          onDone={close}
        />
      ),
    });

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[layout.inset, styles.chips]}>
        {type !== 'transfer' && (
          <View style={styles.accountChip}>
            <Chip
              icon="credit-card-outline"
              label={accountId ? getAccountName(accountId) : accountTitle}
              accessibilityLabel={`${accountTitle}, ${getAccountName(accountId)}`}
              onPress={showAccounts}
            />
          </View>
        )}
        <Chip
          icon="calendar-blank-outline"
          label={formatRelativeDate(date)}
          accessibilityLabel={`${t('common.fields.date')}, ${formatRelativeDate(date)}`}
          onPress={showDates}
        />
        <Chip
          label={time}
          accessibilityLabel={`${t('common.fields.time')}, ${time}`}
          onPress={showTimes}
        />
        <Chip
          icon="tag-outline"
          label={labelNames || labelsTitle}
          accessibilityLabel={`${labelsTitle}, ${labelNames || t('common.none')}`}
          onPress={showLabels}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {gap: 6},
  accountChip: {maxWidth: 160},
});
