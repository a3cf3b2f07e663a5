import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {RowCard} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {StackHeader} from '../../../components/Header';
import {Screen} from '../../../components/Screen';
import {usePremiumGate} from '../../../hooks/usePremiumGate';
import type {ScreenProps} from '../../../navigation/types';
import {
  selectAutoRecordingStatus,
  selectAutoRules,
} from '../../../store/autoRules/autoRuleSelectors';
import {useAppSelector} from '../../../store/hooks';
import {AutoRecordingSwitch} from './AutoRecordingSwitch';
import {AutoRuleRow} from './AutoRuleRow';
import {RulesPausedNotice} from './RulesPausedNotice';

export function AutoRulesScreen({
  navigation,
}: ScreenProps<'AutoRules'>): ReactElement {
  const {t} = useTranslation();
  const runIfAllowed = usePremiumGate();
  const rules = useAppSelector(selectAutoRules);
  const status = useAppSelector(selectAutoRecordingStatus);
  const openNewRule = (): void =>
    runIfAllowed({feature: 'autoRules'}, () =>
      navigation.navigate('AutoRuleEditor'),
    );

  return (
    <Screen
      header={<StackHeader title={t('manage.rules.title')} />}
      footer={
        <Button
          icon="plus"
          label={t('manage.rules.add')}
          onPress={openNewRule}
        />
      }>
      {status === 'premiumRequired' && rules.length > 0 ? (
        <RulesPausedNotice />
      ) : (
        <RowCard>
          <AutoRecordingSwitch />
        </RowCard>
      )}
      {rules.length === 0 ? (
        <EmptyState
          icon="autorenew"
          title={t('manage.rules.emptyTitle')}
          message={t('manage.rules.emptyMessage')}
        />
      ) : (
        <RowCard>
          {rules.map(rule => (
            <AutoRuleRow
              key={rule.id}
              rule={rule}
              isRunning={status === 'running' && rule.active}
              onPress={() =>
                navigation.navigate('AutoRuleEditor', {ruleId: rule.id})
              }
            />
          ))}
        </RowCard>
      )}
    </Screen>
  );
}
