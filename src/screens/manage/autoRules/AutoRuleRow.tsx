import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountText} from '../../../components/AmountText';
import {getRecordTile} from '../../../components/recordTiles';
import {Row} from '../../../components/Row';
import {useFormat} from '../../../context/FormatContext';
import {listNextDates} from '../../../domain/autoRules';
import {getSignedAmount} from '../../../domain/entries';
import {useRecordNames} from '../../../hooks/useRecordNames';
import {selectLatestDueDates} from '../../../store/autoRules/autoRuleSelectors';
import {useAppSelector} from '../../../store/hooks';
import {selectCategoriesById} from '../../../store/records/catalogSelectors';
import type {AutoRule} from '../../../types/records';

interface AutoRuleRowProps {
  rule: AutoRule;
  isRunning: boolean;
  onPress(): void;
}

export function AutoRuleRow({
  rule,
  isRunning,
  onPress,
}: AutoRuleRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatRelativeDate} = useFormat();
  const {getCategoryName} = useRecordNames();
  const category = useAppSelector(selectCategoriesById).get(rule.categoryId);
  const [nextDate] = listNextDates(
    rule,
    useAppSelector(selectLatestDueDates).get(rule.id),
    1,
  );
  const status =
    isRunning && nextDate
      ? t('manage.rules.next', {date: formatRelativeDate(nextDate)})
      : t('manage.rules.inactive');
  return (
    <Row
      tile={getRecordTile(category)}
      title={rule.note || getCategoryName(rule.categoryId)}
      subtitle={`${t(`manage.rules.intervals.${rule.repeat}`)} · ${status}`}
      amount={
        <AmountText
          hasPlusSign
          amount={getSignedAmount(rule)}
          color={isRunning ? rule.type : 'textSecondary'}
        />
      }
      onPress={onPress}
    />
  );
}
