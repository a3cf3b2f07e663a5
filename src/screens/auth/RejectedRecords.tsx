import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {SectionHeader} from '../../components/SectionHeader';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {listRejectedRecords} from '../../store/sync/syncThunks';
import type {StoredRecord} from '../../types/records';

const MAX_ROW_COUNT = 20;

const FIELD_LABEL_KEYS = [
  ['amount', 'common.fields.amount'],
  ['principal', 'common.fields.amount'],
  ['name', 'common.fields.name'],
  ['counterparty', 'common.fields.name'],
  ['note', 'common.fields.note'],
  ['occurredAt', 'common.fields.date'],
  ['categoryId', 'common.fields.category'],
  ['accountId', 'common.fields.account'],
  ['labelIds', 'bookkeeping.labels.title'],
] as const;

/** `reason` is technical English that starts with the path of the invalid field. */
function getReasonText(t: TFunction, reason: string): string {
  const labelKey = FIELD_LABEL_KEYS.find(([field]) =>
    reason.startsWith(field),
  )?.[1];
  return labelKey
    ? t('sync.rejected.invalidField', {label: t(labelKey)})
    : t('sync.rejected.invalidRecord');
}

/** The text by which the user knows the record, if it has any. */
function getRecordText(record: StoredRecord): string | null {
  if ('name' in record) {
    return record.name;
  }
  if ('counterparty' in record) {
    return record.counterparty;
  }
  return 'note' in record ? record.note : null;
}

export function RejectedRecords(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const count = useAppSelector(state => state.sync.rejectedCount);
  if (count === 0) {
    return null;
  }
  const rejectedRecords = dispatch(listRejectedRecords()).slice(
    0,
    MAX_ROW_COUNT,
  );
  return (
    <>
      <SectionHeader title={t('sync.rejected.title', {count})} />
      <Notice tone="warning" message={t('sync.rejected.message')} />
      <RowCard hasIcons={false}>
        {rejectedRecords.map(({collection, record, reason}) => {
          const isEditable = collection === 'entries' && !record.deleted;
          const openEditor = (): void =>
            navigation.navigate('EntryEditor', {entryId: record.id});
          return (
            <Row
              key={`${collection}/${record.id}`}
              title={[
                t(`sync.collections.${collection}`),
                getRecordText(record),
              ]
                .filter(Boolean)
                .join(' · ')}
              subtitle={getReasonText(t, reason)}
              hasChevron={isEditable}
              onPress={isEditable ? openEditor : undefined}
            />
          );
        })}
        {count > MAX_ROW_COUNT && (
          <Row
            titleColor="textSecondary"
            title={t('sync.rejected.more', {count: count - MAX_ROW_COUNT})}
          />
        )}
      </RowCard>
    </>
  );
}
