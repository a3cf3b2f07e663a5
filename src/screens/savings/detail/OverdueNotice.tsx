import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../context/FormatContext';
import type {PlanProgress} from '../../../domain/plans/progress';
import {layout} from '../../../theme/layout';
import {RADIUS, SPACING} from '../../../theme/tokens';
import {createStyles} from '../../../theme/useTheme';
import {useDepositActions} from '../actions/useDepositActions';

/** Belongs in the footer: above the slots, it would move them under the finger as it comes and goes. */
export function OverdueNotice({
  progress,
}: {
  progress: PlanProgress;
}): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatMoney} = useFormat();
  const {depositOverdue} = useDepositActions();
  const {overdueSlots, overdueAmount} = progress;
  if (overdueSlots.length === 0) {
    return null;
  }
  return (
    <View style={[layout.row, styles.notice]}>
      <Icon name="alert-circle" size={20} color="warningText" />
      <Text variant="captionStrong" style={[layout.fill, styles.message]}>
        {t('savings.detail.overdue', {
          count: overdueSlots.length,
          amount: formatMoney(overdueAmount),
        })}
      </Text>
      <Button
        variant="text"
        size="compact"
        label={t('savings.detail.depositOverdue')}
        onPress={() => depositOverdue(progress)}
      />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  notice: {
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.warningContainer,
  },
  message: {paddingVertical: SPACING.xs},
}));
