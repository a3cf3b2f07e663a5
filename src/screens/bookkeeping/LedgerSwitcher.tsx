import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountText} from '../../components/AmountText';
import {Button} from '../../components/Button';
import {Icon, IconTile} from '../../components/Icon';
import {getRecordTile} from '../../components/recordTiles';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormat} from '../../context/FormatContext';
import {getDate, type Month} from '../../domain/dates';
import {getSignedAmount} from '../../domain/entries';
import {isNegative} from '../../domain/money';
import {
  type LedgerSummary,
  selectLedgerSummaries,
} from '../../store/entries/entryListSelectors';
import {useAppSelector} from '../../store/hooks';
import {
  selectCategoriesById,
  selectCurrentLedgerId,
} from '../../store/records/catalogSelectors';
import {layout} from '../../theme/layout';
import {RADIUS, SPACING} from '../../theme/tokens';
import {createStyles} from '../../theme/useTheme';
import type {Entry} from '../../types/records';
import {listSignedTotals} from './EntryList';

function EntryLine({entry}: {entry: Entry}): ReactElement {
  const {t} = useTranslation();
  const {formatDate, getName} = useFormat();
  const category = useAppSelector(selectCategoriesById).get(
    entry.categoryId ?? '',
  );
  const title =
    entry.note ||
    (category ? getName(category) : t(`common.entryTypes.${entry.type}`));
  return (
    <View style={layout.row}>
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        style={layout.fill}>
        {`${formatDate(getDate(entry.occurredAt))} · ${title}`}
      </Text>
      <AmountText
        amount={getSignedAmount(entry)}
        hasPlusSign={entry.type === 'income'}
        variant="caption"
        color="textSecondary"
      />
    </View>
  );
}

interface LedgerCardProps {
  summary: LedgerSummary;
  isSelected: boolean;
  onPress(): void;
}

function LedgerCard({
  summary: {ledger, totals, entryCount, latestEntries},
  isSelected,
  onPress,
}: LedgerCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {getName} = useFormat();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}>
      <View style={[layout.row, styles.heading]}>
        <IconTile {...getRecordTile(ledger)} isFilled={isSelected} />
        <View style={layout.fill}>
          <View style={layout.row}>
            <Text variant="bodyStrong" numberOfLines={1} style={layout.shrink}>
              {getName(ledger)}
            </Text>
            {isSelected && (
              <Icon name="check-circle" size={16} color="accentText" />
            )}
          </View>
          <Text shrinksToFit variant="caption" color="textSecondary">
            {entryCount > 0
              ? t('common.entryCount', {count: entryCount})
              : t('bookkeeping.ledgers.noEntries')}
          </Text>
        </View>
        <View style={styles.totals}>
          {listSignedTotals(totals).map(amount => (
            <AmountText
              key={amount}
              hasPlusSign
              amount={amount}
              align="right"
              color={isNegative(amount) ? 'expense' : 'income'}
            />
          ))}
        </View>
      </View>
      {latestEntries.length > 0 && (
        <View style={styles.entries}>
          {latestEntries.map(entry => (
            <EntryLine key={entry.id} entry={entry} />
          ))}
        </View>
      )}
    </Touchable>
  );
}

interface LedgerSwitcherProps {
  month: Month;
  onSelect(ledgerId: string): void;
  onManage(): void;
}

export function LedgerSwitcher({
  month,
  onSelect,
  onManage,
}: LedgerSwitcherProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const currentLedgerId = useAppSelector(selectCurrentLedgerId);
  const summaries = useAppSelector(state =>
    selectLedgerSummaries(state, month),
  );
  return (
    <>
      <View role="radiogroup" style={styles.cards}>
        {summaries.map(summary => (
          <LedgerCard
            key={summary.ledger.id}
            summary={summary}
            isSelected={summary.ledger.id === currentLedgerId}
            onPress={() => onSelect(summary.ledger.id)}
          />
        ))}
      </View>
      <Button
        variant="secondary"
        icon="cog-outline"
        label={t('bookkeeping.ledgers.manage')}
        onPress={onManage}
      />
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  cards: {gap: SPACING.sm},
  card: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary},
  heading: {gap: SPACING.md},
  totals: {maxWidth: '45%'},
  entries: {
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
