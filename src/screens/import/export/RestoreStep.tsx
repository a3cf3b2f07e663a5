import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {RowCard} from '../../../components/Card';
import {StackHeader} from '../../../components/Header';
import type {IconTileProps} from '../../../components/Icon';
import {Notice} from '../../../components/Notice';
import {Row} from '../../../components/Row';
import {Screen} from '../../../components/Screen';
import {SectionHeader} from '../../../components/SectionHeader';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../context/FormatContext';
import {toLocalDateTime} from '../../../domain/dates';
import type {Backup} from '../../../domain/export/backup';
import {omitDeleted} from '../../../domain/records';
import type {Translations} from '../../../i18n/en';
import type {StoredRecord} from '../../../types/records';

interface RestoreStepProps {
  fileName: string;
  backup: Backup;
  onRestore(): void;
}

const LISTED_COLLECTIONS: [
  keyof Translations['importing']['restore']['collections'],
  IconTileProps,
][] = [
  ['entries', {icon: 'notebook-outline', color: 'blue'}],
  ['plans', {icon: 'piggy-bank-outline', color: 'pink'}],
  ['accounts', {icon: 'wallet-outline', color: 'teal'}],
  ['debts', {icon: 'handshake-outline', color: 'indigo'}],
  ['autoRules', {icon: 'autorenew', color: 'orange'}],
  ['labels', {icon: 'tag-outline', color: 'purple'}],
];

export function RestoreStep({
  fileName,
  backup,
  onRestore,
}: RestoreStepProps): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  return (
    <Screen
      header={<StackHeader title={t('common.actions.restore')} />}
      footer={
        <Button label={t('common.actions.restore')} onPress={onRestore} />
      }>
      <RowCard>
        <Row
          isSingleLine
          tile={{icon: 'archive-outline', color: 'blue'}}
          title={fileName}
          subtitle={t('importing.restore.savedAt', {
            time: formatDateTime(toLocalDateTime(backup.exportedAt)),
          })}
        />
      </RowCard>
      <Notice message={t('importing.restore.mergeHint')} />
      <SectionHeader title={t('importing.restore.contents')} />
      <RowCard>
        {LISTED_COLLECTIONS.map(([name, tile]) => (
          <Row
            key={name}
            tile={tile}
            title={t(`importing.restore.collections.${name}`)}
            trailing={
              <Text color="textSecondary">
                {t('importing.restore.recordCount', {
                  recordCount: omitDeleted<StoredRecord>(backup.records[name])
                    .length,
                })}
              </Text>
            }
          />
        ))}
      </RowCard>
    </Screen>
  );
}
