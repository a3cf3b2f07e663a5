import {sortBy} from 'lodash-es';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/Chip';
import type {Option} from '../../components/pickers/OptionList';
import {usePickers} from '../../components/pickers/usePickers';
import {getRecordTile} from '../../components/recordTiles';
import {useFormat} from '../../context/FormatContext';
import {type Measure, MEASURES} from '../../domain/statistics/entryStatistics';
import {useAppSelector} from '../../store/hooks';
import {selectPlans} from '../../store/plans/planSelectors';
import {selectLedgers} from '../../store/records/catalogSelectors';
import {MEASURE_LABEL_KEYS} from './measureLabels';

interface FilterProps<Value> {
  value: Value;
  onSelect(value: Value): void;
}

const ALL_RECORDS_TILE = {icon: 'view-grid-outline', color: 'grey'} as const;

function FilterChip<Value>(
  request: FilterProps<Value> & {title: string; options: Option<Value>[]},
): ReactElement {
  const {t} = useTranslation();
  const {pickOption} = usePickers();
  const label =
    request.options.find(({value}) => value === request.value)?.title ?? '';
  return (
    <Chip
      hasMenu
      label={label}
      accessibilityLabel={t('statistics.filterLabel', {
        name: request.title,
        value: label,
      })}
      onPress={() => pickOption(request)}
    />
  );
}

export function LedgerChip(props: FilterProps<string | null>): ReactElement {
  const {t} = useTranslation();
  const {getName} = useFormat();
  const ledgers = useAppSelector(selectLedgers);
  return (
    <FilterChip
      {...props}
      title={t('common.fields.ledger')}
      options={[
        {value: null, title: t('common.allLedgers'), tile: ALL_RECORDS_TILE},
        ...ledgers.map(ledger => ({
          value: ledger.id,
          title: getName(ledger),
          tile: getRecordTile(ledger),
        })),
      ]}
    />
  );
}

export function MeasureChip(props: FilterProps<Measure>): ReactElement {
  const {t} = useTranslation();
  return (
    <FilterChip
      {...props}
      title={t('statistics.measure')}
      options={MEASURES.map(value => ({
        value,
        title: t(MEASURE_LABEL_KEYS[value]),
      }))}
    />
  );
}

export function PlanChip(props: FilterProps<string | null>): ReactElement {
  const {t} = useTranslation();
  const plans = useAppSelector(selectPlans);
  return (
    <FilterChip
      {...props}
      title={t('statistics.plan')}
      options={[
        {value: null, title: t('statistics.allPlans'), tile: ALL_RECORDS_TILE},
        ...sortBy(plans, ({archivedAt}) => archivedAt !== null).map(plan => ({
          value: plan.id,
          title: plan.name,
          subtitle: plan.archivedAt ? t('statistics.archived') : undefined,
          tile: getRecordTile(plan),
        })),
      ]}
    />
  );
}
