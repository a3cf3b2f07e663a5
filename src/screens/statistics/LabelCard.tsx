import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LabelKindControl} from '../../components/LabelKindControl';
import {Notice} from '../../components/Notice';
import {LABEL_TILES} from '../../components/recordTiles';
import {NO_LABEL_KEY} from '../../domain/statistics/entryStatistics';
import {useAppSelector} from '../../store/hooks';
import {selectLabelsById} from '../../store/records/catalogSelectors';
import {
  type PeriodScope,
  selectLabelShares,
} from '../../store/statistics/entryStatisticsSelectors';
import type {CategoryType, LabelKind} from '../../types/records';
import {type ShareAppearance, ShareBreakdown} from './ShareBreakdown';
import {TitledCard} from './TitledCard';
import {useEntryList} from './useEntryList';

export function LabelCard({
  scope,
  type,
}: {
  scope: PeriodScope;
  type: CategoryType;
}): ReactElement {
  const {t} = useTranslation();
  const openEntries = useEntryList(scope);
  const [kind, setKind] = useState<LabelKind>('member');
  const labelsById = useAppSelector(selectLabelsById);
  const shares = useAppSelector(state =>
    selectLabelShares(state, scope, type, kind),
  );

  const getAppearance = (labelId: string): ShareAppearance => {
    const label = labelsById.get(labelId);
    return label
      ? {name: label.name, icon: LABEL_TILES[kind].icon}
      : {name: t('statistics.noLabel'), icon: 'tag-off-outline', color: 'grey'};
  };

  return (
    <TitledCard title={t('statistics.labels')}>
      <LabelKindControl isDense value={kind} onChange={setKind} />
      {shares.some(({key}) => key !== NO_LABEL_KEY) ? (
        <ShareBreakdown
          title={t(`common.labelKinds.${kind}`)}
          shares={shares}
          countKey="common.entryCount"
          getAppearance={getAppearance}
          onOpen={labelId =>
            openEntries(
              getAppearance(labelId).name,
              labelId === NO_LABEL_KEY
                ? {type, missingLabelKind: kind}
                : {type, labelId},
            )
          }
        />
      ) : (
        <Notice icon="tag-outline" message={t(`statistics.noLabels.${kind}`)} />
      )}
    </TitledCard>
  );
}
