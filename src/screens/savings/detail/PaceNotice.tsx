import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../context/FormatContext';
import type {PlanProgress} from '../../../domain/plans/progress';
import {layout} from '../../../theme/layout';
import {SPACING} from '../../../theme/tokens';
import {useDepositActions} from '../actions/useDepositActions';
import {PlanProgressBar} from '../PlanProgressBar';

/** The missed slots with Catch up, the suggestion for a deadline, or why the plan is read-only. */
export function PaceNotice({
  progress,
}: {
  progress: PlanProgress;
}): ReactElement | null {
  const {t} = useTranslation();
  const {formatDate, formatMoney} = useFormat();
  const {depositOverdue} = useDepositActions();
  const {plan, overdueSlots, overdueAmount, expectedAmount, todayAmount} =
    progress;
  if (progress.status === 'archived') {
    return (
      <Notice icon="archive-outline" message={t('savings.errors.archived')} />
    );
  }
  if (plan.deadline !== null && todayAmount !== null) {
    return (
      <Card style={styles.card}>
        <PlanProgressBar progress={progress} />
        <Text>
          {t(
            progress.isPastDeadline
              ? 'savings.detail.remainder'
              : 'savings.detail.suggestion',
            {
              amount: formatMoney(todayAmount),
              date: formatDate(plan.deadline),
            },
          )}
        </Text>
      </Card>
    );
  }
  if (overdueSlots.length === 0 || expectedAmount === null) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <PlanProgressBar progress={progress} />
      <View style={[layout.wrappingRow, styles.row]}>
        <View style={styles.text}>
          <Text variant="bodyStrong">
            {t('savings.detail.overdue', {
              count: overdueSlots.length,
              amount: formatMoney(overdueAmount),
            })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('savings.detail.expected', {
              amount: formatMoney(expectedAmount),
            })}
          </Text>
        </View>
        <Button
          size="compact"
          variant="secondary"
          label={t('savings.detail.catchUp')}
          onPress={() => depositOverdue(progress)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  row: {justifyContent: 'flex-end'},
  text: {flexGrow: 1, flexShrink: 1},
});
