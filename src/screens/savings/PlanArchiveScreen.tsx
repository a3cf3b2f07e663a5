import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, RowCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import {getRecordTile} from '../../components/recordTiles';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Stat} from '../../components/Stat';
import {
  getAccessibilityActionProps,
  type SwipeAction,
  SwipeRow,
} from '../../components/SwipeRow';
import {useFormat} from '../../context/FormatContext';
import {sumAmounts} from '../../domain/money';
import type {PlanProgress} from '../../domain/plans/progress';
import {useAppSelector} from '../../store/hooks';
import {selectArchivedProgresses} from '../../store/plans/planSelectors';
import {usePlanActions} from './actions/usePlanActions';
import {usePaceLabel} from './usePaceLabel';

function ArchivedPlanRow({progress}: {progress: PlanProgress}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatMoney} = useFormat();
  const planActions = usePlanActions();
  const paceLabel = usePaceLabel(progress);
  const {plan, savedAmount} = progress;
  const actions: SwipeAction[] = [
    {
      label: t('common.actions.restore'),
      icon: 'restore',
      fill: 'primary',
      onPress: () => planActions.restore(plan),
    },
    {
      label: t('common.actions.delete'),
      icon: 'trash-can-outline',
      fill: 'dangerFill',
      onPress: () => planActions.delete(plan),
    },
  ];
  return (
    <SwipeRow recordId={plan.id} actions={actions}>
      <Row
        {...getAccessibilityActionProps(actions)}
        hasChevron
        tile={getRecordTile(plan)}
        title={plan.name}
        subtitle={`${formatMoney(savedAmount)} · ${paceLabel?.text}`}
        onPress={() => navigation.navigate('PlanDetail', {planId: plan.id})}
      />
    </SwipeRow>
  );
}

export function PlanArchiveScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const progresses = useAppSelector(selectArchivedProgresses);
  return (
    <Screen header={<StackHeader title={t('savings.archive.title')} />}>
      {progresses.length === 0 ? (
        <EmptyState
          icon="archive-outline"
          title={t('savings.archive.emptyTitle')}
          message={t('savings.archive.emptyMessage')}
        />
      ) : (
        <>
          <Card>
            <Stat
              isMain
              label={t('savings.archive.planCount', {count: progresses.length})}
              value={formatMoney(
                sumAmounts(progresses.map(({savedAmount}) => savedAmount)),
              )}
            />
          </Card>
          <RowCard>
            {progresses.map(progress => (
              <ArchivedPlanRow key={progress.plan.id} progress={progress} />
            ))}
          </RowCard>
        </>
      )}
    </Screen>
  );
}
