import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {TabHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {useAppSelector} from '../../store/hooks';
import {
  selectPlans,
  selectUnarchivedProgresses,
} from '../../store/plans/planSelectors';
import {usePlanLimitGate} from './actions/usePlanLimitGate';
import {OverviewCard} from './tab/OverviewCard';
import {PlanCard} from './tab/PlanCard';

export function SavingsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const runWithinLimit = usePlanLimitGate();
  const progresses = useAppSelector(selectUnarchivedProgresses);
  const hasPlans = useAppSelector(selectPlans).length > 0;
  const openModePicker = (): void =>
    runWithinLimit(() => navigation.navigate('PlanModePicker'));
  return (
    <Screen
      isTab
      header={
        <TabHeader title={t('common.tabs.Savings')}>
          <IconButton
            icon="archive-outline"
            label={t('savings.archive.title')}
            onPress={() => navigation.navigate('PlanArchive')}
          />
          <IconButton
            icon="plus"
            label={t('savings.newPlan')}
            onPress={openModePicker}
          />
        </TabHeader>
      }>
      {progresses.length === 0 ? (
        <EmptyState
          title={t(
            hasPlans ? 'savings.empty.nextTitle' : 'savings.empty.title',
          )}
          message={t(
            hasPlans ? 'savings.empty.nextMessage' : 'savings.empty.message',
          )}
          action={{label: t('savings.createPlan'), onPress: openModePicker}}
        />
      ) : (
        <OverviewCard />
      )}
      {progresses.map(progress => (
        <PlanCard key={progress.plan.id} progress={progress} />
      ))}
    </Screen>
  );
}
