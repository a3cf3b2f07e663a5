import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/Icon';
import {Stat, StatRow} from '../../../components/Stat';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../context/FormatContext';
import {getPeriodUnit, isScheduledMode} from '../../../domain/plans/modes';
import {
  countPlanStreak,
  type PlanProgress,
} from '../../../domain/plans/progress';
import {layout} from '../../../theme/layout';
import {SPACING} from '../../../theme/tokens';
import {usePaceLabel} from '../usePaceLabel';
import {useProgressIndicator} from '../useProgressIndicator';
import {PlanNotice} from './PlanNotice';
import {ProgressRing} from './ProgressRing';

// The width of one character of the saved amount at its smallest size.
const MIN_CHARACTER_WIDTH = 9;

interface PlanSummaryProps {
  progress: PlanProgress;
}

function SavedCard({progress}: PlanSummaryProps): ReactElement {
  const {t} = useTranslation();
  const indicator = useProgressIndicator(progress);
  const {formatMoney} = useFormat();
  const paceLabel = usePaceLabel(progress);
  const {fontScale} = useWindowDimensions();
  const {plan, savedAmount, target} = progress;
  const savedText = formatMoney(savedAmount);
  // Moves the figures below the ring when the amount would be cut off beside it.
  const flexBasis = savedText.length * MIN_CHARACTER_WIDTH * fontScale;
  return (
    <Card style={[layout.wrappingRow, styles.savedCard]}>
      {indicator === null ? (
        <IconTile icon={plan.icon} color={plan.color} size={64} />
      ) : (
        <ProgressRing {...indicator} />
      )}
      <View style={[layout.tightStack, styles.figures, {flexBasis}]}>
        <Stat isMain label={t('savings.detail.saved')} value={savedText} />
        {target !== null && (
          <Text shrinksToFit variant="caption" color="textSecondary">
            {t('savings.ofTarget', {amount: formatMoney(target)})}
          </Text>
        )}
        {paceLabel && (
          <Text variant="captionStrong" color={paceLabel.color}>
            {paceLabel.text}
            {progress.isTodayDone && ` · ${t('savings.card.todayDone')}`}
          </Text>
        )}
      </View>
    </Card>
  );
}

function StatsCard({progress}: PlanSummaryProps): ReactElement {
  const {t} = useTranslation();
  const {formatDate, formatMoney} = useFormat();
  const {plan, deposits, undoneSlots, finishDate} = progress;
  const isActive = progress.status === 'active';
  const depositCount = {
    label: t('savings.detail.deposits'),
    value: isScheduledMode(plan.mode)
      ? t('savings.detail.depositCount', {
          doneCount: deposits.length,
          slotCount: deposits.length + undoneSlots.length,
        })
      : String(deposits.length),
  };
  const streakOrStart = isActive
    ? {
        label: t('savings.streak'),
        value: t(`savings.duration.${getPeriodUnit(plan.mode)}`, {
          count: countPlanStreak(progress),
        }),
      }
    : {label: t('savings.detail.started'), value: formatDate(plan.startDate)};
  const finishOrMonth = finishDate
    ? {
        label: t(
          isActive ? 'savings.detail.finishes' : 'savings.detail.finished',
        ),
        value: formatDate(finishDate),
      }
    : {
        label: t('savings.overview.thisMonth'),
        value: formatMoney(progress.savedThisMonth),
      };
  return (
    <Card>
      <StatRow stats={[depositCount, streakOrStart, finishOrMonth]} />
    </Card>
  );
}

export function PlanSummary({progress}: PlanSummaryProps): ReactElement {
  return (
    <>
      <SavedCard progress={progress} />
      <PlanNotice progress={progress} />
      <StatsCard progress={progress} />
    </>
  );
}

const styles = StyleSheet.create({
  figures: {flexGrow: 1, maxWidth: '100%'},
  savedCard: {
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
