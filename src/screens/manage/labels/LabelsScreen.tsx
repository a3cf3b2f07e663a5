import {uniq} from 'lodash-es';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {RowCard} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {StackHeader} from '../../../components/Header';
import {LabelKindControl} from '../../../components/LabelKindControl';
import {LABEL_TILES} from '../../../components/recordTiles';
import {Row} from '../../../components/Row';
import {Screen} from '../../../components/Screen';
import {useOverlays} from '../../../context/OverlayContext';
import {updateLabel} from '../../../store/catalog/labelThunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  selectLabels,
  selectLabelsById,
} from '../../../store/records/catalogSelectors';
import type {Label, LabelKind} from '../../../types/records';
import {HiddenRows} from '../HiddenRows';
import {LabelForm} from './LabelForm';

export function LabelsScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {showSheet} = useOverlays();
  const [kind, setKind] = useState<LabelKind>('member');
  const labels = useAppSelector(selectLabels).filter(
    label => label.kind === kind,
  );
  const hiddenLabels = uniq([
    ...useAppSelector(selectLabelsById).values(),
  ]).filter(label => label.kind === kind && label.deleted);
  const showForm = (label?: Label): void =>
    showSheet({
      title: t(label ? 'manage.labels.edit' : 'manage.labels.newTitle'),
      renderContent: close => (
        <LabelForm kind={kind} label={label} onDone={close} />
      ),
    });

  return (
    <Screen
      header={<StackHeader title={t('manage.labels.title')} />}
      footer={
        <Button icon="plus" label={t('manage.labels.add')} onPress={showForm} />
      }>
      <LabelKindControl value={kind} onChange={setKind} />
      {labels.length === 0 ? (
        <EmptyState
          icon="tag-outline"
          title={t('manage.labels.emptyTitle')}
          message={t(`manage.labels.emptyMessages.${kind}`)}
        />
      ) : (
        <RowCard>
          {labels.map(label => (
            <Row
              key={label.id}
              hasChevron
              tile={LABEL_TILES[kind]}
              title={label.name}
              onPress={() => showForm(label)}
            />
          ))}
        </RowCard>
      )}
      <HiddenRows
        records={hiddenLabels}
        getName={label => label.name}
        getTile={() => LABEL_TILES[kind]}
        onUnhide={label => dispatch(updateLabel(label.id, {deleted: false}))}
      />
    </Screen>
  );
}
