import {useNavigation} from '@react-navigation/native';
import {compact} from 'lodash-es';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {
  type MenuItem,
  usePickers,
} from '../../../components/pickers/usePickers';
import {isScheduledMode} from '../../../domain/plans/modes';
import type {PlanProgress} from '../../../domain/plans/progress';
import {usePlanActions} from '../actions/usePlanActions';

export function PlanMenuButton({
  progress: {plan, status, deposits},
}: {
  progress: PlanProgress;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showMenu} = usePickers();
  const planActions = usePlanActions();
  const isActive = status === 'active';
  const isArchived = status === 'archived';
  const listItems = (): MenuItem[] =>
    compact<MenuItem>([
      !isArchived && {
        title: t('savings.menu.edit'),
        icon: 'pencil-outline',
        onPress: () => navigation.navigate('PlanEditor', {planId: plan.id}),
      },
      isActive &&
        !isScheduledMode(plan.mode) &&
        deposits.length > 0 && {
          title: t('savings.menu.finish'),
          subtitle: t('savings.menu.finishHint'),
          icon: 'flag-checkered',
          onPress: () => planActions.finish(plan),
        },
      isArchived
        ? {
            title: t('savings.menu.restore'),
            icon: 'restore',
            onPress: () => planActions.restore(plan),
          }
        : {
            title: t('savings.menu.archive'),
            subtitle: isActive ? t('savings.menu.archiveHint') : undefined,
            icon: 'archive-outline',
            isDisabled: isActive,
            onPress: () => planActions.archive(plan),
          },
      {
        title: t('savings.menu.delete'),
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => {
          navigation.goBack();
          planActions.delete(plan);
        },
      },
    ]);
  return (
    <IconButton
      icon="dots-horizontal"
      label={t('common.actions.more')}
      onPress={() => showMenu({title: plan.name, items: listItems()})}
    />
  );
}
