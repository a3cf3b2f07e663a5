import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '../../../components/AmountText';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/Icon';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormat} from '../../../context/FormatContext';
import {getPeriodUnit, isScheduledMode} from '../../../domain/plans/modes';
import type {PlanProgress} from '../../../domain/plans/progress';
import {layout} from '../../../theme/layout';
import {SPACING} from '../../../theme/tokens';
import {usePaceLabel} from '../usePaceLabel';
import {useProgressIndicator} from '../useProgressIndicator';
import {PlanCardFooter} from './PlanCardFooter';

interface PlanCardProps {
  progress: PlanProgress;
}

function PlanSubtitle({progress}: PlanCardProps): ReactElement {
  const {t} = useTranslation();
  const paceLabel = usePaceLabel(progress);
  const {mode, name} = progress.plan;
  const modeName = t(`savings.modes.${mode}.name`);
  // A plan is named after its mode by default, which is not repeated here.
  const isModeNamed = name === modeName;
  const showsPeriod = paceLabel?.isOnTrack && isScheduledMode(mode);
  return (
    <Text variant="caption" color="textSecondary">
      {paceLabel
        ? !isModeNamed && `${modeName} · `
        : t(`savings.modes.${mode}.${isModeNamed ? 'summary' : 'name'}`)}
      {showsPeriod
        ? t(`savings.period.${getPeriodUnit(mode)}`, {
            number: progress.currentIndex + 1,
          })
        : paceLabel && (
            <Text variant="captionStrong" color={paceLabel.color}>
              {paceLabel.text}
            </Text>
          )}
    </Text>
  );
}

export const PlanCard = memo(function PlanCardContent({
  progress,
}: PlanCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatMoney} = useFormat();
  const indicator = useProgressIndicator(progress);
  const {plan, savedAmount, target} = progress;
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('PlanDetail', {planId: plan.id})}
        style={styles.body}>
        <View style={[layout.row, styles.heading]}>
          <IconTile icon={plan.icon} color={plan.color} />
          <View style={layout.fill}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {plan.name}
            </Text>
            <PlanSubtitle progress={progress} />
          </View>
          {indicator && <Text variant="bodyStrong">{indicator.percent}%</Text>}
        </View>
        <View style={styles.amounts}>
          <AmountText variant="heading" amount={savedAmount} />
          {target !== null && (
            <Text variant="caption" color="textSecondary">
              {t('savings.ofTarget', {amount: formatMoney(target)})}
            </Text>
          )}
        </View>
        {indicator && <ProgressBar {...indicator} />}
      </Touchable>
      <PlanCardFooter progress={progress} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, paddingBottom: SPACING.md},
  body: {gap: SPACING.xs},
  heading: {gap: SPACING.md, marginBottom: SPACING.xs},
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
