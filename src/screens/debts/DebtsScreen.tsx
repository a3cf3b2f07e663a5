import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingAddButton,
} from '../../components/FloatingAddButton';
import {StackHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {StatRow} from '../../components/Stat';
import {Text} from '../../components/Text';
import {useFormat} from '../../context/FormatContext';
import {
  DEBT_KINDS,
  type DebtStatus,
  sumRemaining,
} from '../../domain/debts/progress';
import type {ScreenProps} from '../../navigation/types';
import {
  selectEndedDebts,
  selectOpenDebts,
} from '../../store/debts/debtSelectors';
import {useAppSelector} from '../../store/hooks';
import {BalanceVisibilityButton} from '../assets/BalanceVisibilityButton';
import {SectionedList} from '../../components/SectionedList';
import {EndedDebtRow} from './EndedDebtRow';
import {OpenDebtRow} from './OpenDebtRow';

const STATUSES: DebtStatus[] = ['open', 'ended'];

export function DebtsScreen({navigation}: ScreenProps<'Debts'>): ReactElement {
  const {t} = useTranslation();
  const {formatBalance} = useFormat();
  const [status, setStatus] = useState<DebtStatus>('open');
  const openDebts = useAppSelector(selectOpenDebts);
  const endedDebts = useAppSelector(selectEndedDebts);
  const showsOpenDebts = status === 'open';
  const debts = showsOpenDebts ? openDebts : endedDebts;

  const header = (
    <>
      <Card variant="summary">
        <StatRow
          isOnSummary
          stats={[
            {
              label: t('debts.owedByUser'),
              value: formatBalance(sumRemaining(openDebts, 'borrowed')),
            },
            {
              label: t('debts.owedToUser'),
              value: formatBalance(sumRemaining(openDebts, 'lent')),
            },
          ]}
        />
      </Card>
      <SegmentedControl<DebtStatus>
        value={status}
        onChange={setStatus}
        segments={STATUSES.map(value => ({
          value,
          label: t(`debts.tabs.${value}`),
        }))}
      />
    </>
  );

  const footer =
    debts.length === 0 ? (
      <EmptyState
        icon={showsOpenDebts ? 'handshake-outline' : 'check'}
        title={t(`debts.empty.${status}.title`)}
        message={t(`debts.empty.${status}.message`)}
      />
    ) : (
      showsOpenDebts && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('debts.swipeHint')}
        </Text>
      )
    );

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader title={t('debts.title')}>
          <BalanceVisibilityButton />
        </StackHeader>
      }>
      <SectionedList
        sections={DEBT_KINDS.map(kind => ({
          title: t(`debts.sections.${kind}`),
          items: debts.filter(progress => progress.kind === kind),
        }))}
        getKey={({debt}) => debt.id}
        renderItem={progress =>
          showsOpenDebts ? (
            <OpenDebtRow isExpanded progress={progress} />
          ) : (
            <EndedDebtRow progress={progress} />
          )
        }
        header={header}
        footer={footer}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
      />
      <FloatingAddButton
        label={t('assets.addDebt')}
        onPress={() => navigation.navigate('DebtEditor')}
      />
    </Screen>
  );
}
