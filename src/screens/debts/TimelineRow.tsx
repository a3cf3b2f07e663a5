import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountText} from '../../components/AmountText';
import type {IconTileProps} from '../../components/Icon';
import {Row, type RowProps} from '../../components/Row';
import {useFormat} from '../../context/FormatContext';
import {getDate} from '../../domain/dates';
import {
  getInstalmentDueDate,
  type Instalment,
} from '../../domain/debts/instalments';
import type {DebtProgress} from '../../domain/debts/progress';
import type {TimelineItem} from '../../domain/debts/timeline';
import {type Amount, clampToZero, subtractAmounts} from '../../domain/money';
import {useRecordNames} from '../../hooks/useRecordNames';
import {selectToday} from '../../store/clockSlice';
import {useAppSelector} from '../../store/hooks';
import {DEBT_TILES} from './debtTiles';
import {usePaymentSheet} from './usePaymentSheet';

const TILES = {
  paid: {icon: 'check', color: 'green'},
  overdue: {icon: 'clock-alert-outline', color: 'orange'},
  next: {icon: 'calendar-clock-outline', color: 'blue'},
  upcoming: {icon: 'calendar-blank-outline', color: 'grey'},
  settled: {icon: 'handshake-outline', color: 'grey'},
} satisfies Record<string, IconTileProps>;

type RowContent = RowProps & {amount: Amount};

interface TimelineRowProps {
  progress: DebtProgress;
  item: TimelineItem;
}

export function TimelineRow({progress, item}: TimelineRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const today = useAppSelector(selectToday);
  const {getAccountName} = useRecordNames();
  const {debt} = progress;
  const showPaymentSheet = usePaymentSheet(debt);

  const appendAccount = (text: string, accountId: string | null): string =>
    accountId === null ? text : `${text} · ${getAccountName(accountId)}`;

  const describeInstalment = (
    instalment: Instalment,
  ): Pick<RowProps, 'subtitle' | 'subtitleColor' | 'tile'> => {
    const {payment, index} = instalment;
    if (payment) {
      const date = formatDate(getDate(payment.occurredAt));
      return {
        subtitle: appendAccount(
          t('debts.detail.paidOn', {date}),
          payment.accountId,
        ),
        tile: TILES.paid,
      };
    }
    const dueDate = getInstalmentDueDate(debt, index);
    const date = formatDate(dueDate);
    return dueDate < today
      ? {
          subtitle: t('debts.detail.overdueSince', {date}),
          subtitleColor: 'error',
          tile: TILES.overdue,
        }
      : {
          subtitle: t('debts.detail.dueOn', {date}),
          tile: TILES[
            instalment === progress.nextInstalment ? 'next' : 'upcoming'
          ],
        };
  };

  const getContent = (): RowContent => {
    switch (item.kind) {
      case 'opening':
        return {
          title: t(`debts.kinds.${debt.direction}`),
          subtitle: appendAccount(formatDate(debt.openedOn), debt.accountId),
          tile: DEBT_TILES[debt.direction],
          amount: debt.principal,
        };
      case 'settlement':
        return {
          title: t('debts.detail.settlement'),
          subtitle: formatDate(getDate(item.settledAt)),
          tile: TILES.settled,
          amount: clampToZero(
            subtractAmounts(debt.principal, progress.paidAmount),
          ),
        };
      case 'payment':
        return {
          title: t('debts.detail.repayment'),
          subtitle: appendAccount(
            formatDate(getDate(item.payment.occurredAt)),
            item.payment.accountId,
          ),
          tile: TILES.paid,
          amount: item.payment.amount,
          onPress: () => showPaymentSheet({payment: item.payment}),
        };
      case 'instalment': {
        const {instalment} = item;
        return {
          ...describeInstalment(instalment),
          title: t('debts.detail.instalment', {number: instalment.index + 1}),
          amount: instalment.amount,
          onPress: () =>
            showPaymentSheet({payment: instalment.payment, instalment}),
        };
      }
    }
  };

  const {amount, onPress, ...rowProps} = getContent();
  return (
    <Row
      {...rowProps}
      amount={<AmountText isBalance amount={amount} />}
      onPress={debt.deleted ? undefined : onPress}
    />
  );
}
