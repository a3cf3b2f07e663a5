import {groupBy} from 'lodash-es';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard} from '../../components/Card';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {useFormat} from '../../context/FormatContext';
import {getDate} from '../../domain/dates';
import {selectAccountHistory} from '../../store/assets/historySelectors';
import {useAppSelector} from '../../store/hooks';
import type {Account} from '../../types/records';
import {BalanceText} from './BalanceText';
import {HistoryRow} from './HistoryRow';
import {SectionedList} from '../../components/SectionedList';

const FIRST_PAGE_SIZE = 100;

interface AccountHistoryListProps {
  account: Account;
  header: ReactNode;
  onEditOpeningBalance(): void;
}

export function AccountHistoryList({
  account,
  header,
  onEditOpeningBalance,
}: AccountHistoryListProps): ReactElement {
  const {t} = useTranslation();
  const {formatDayHeading, formatFullDate} = useFormat();
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const {items, isComplete} = useAppSelector(state =>
    selectAccountHistory(state, account.id, limit),
  );
  const sections = Object.entries(
    groupBy(items, ({movement}) => getDate(movement.occurredAt)),
  ).map(([date, dayItems]) => ({
    title: formatDayHeading(date),
    items: dayItems,
  }));

  const footer = (
    <>
      <RowCard>
        <Row
          title={t('assets.history.opening')}
          subtitle={t('assets.history.addedOn', {
            date: formatFullDate(account.openedOn),
          })}
          tile={{icon: 'flag-outline', color: 'grey'}}
          amount={<BalanceText amount={account.openingBalance} />}
          onPress={() => onEditOpeningBalance()}
        />
      </RowCard>
      {items.length === 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('assets.history.empty')}
        </Text>
      )}
    </>
  );

  return (
    <SectionedList
      sections={sections}
      getKey={({movement}) => `${movement.kind}:${movement.id}`}
      renderItem={item => <HistoryRow item={item} />}
      header={header}
      footer={isComplete && footer}
      // Doubling keeps the total work linear in the number of rows scrolled.
      onEndReached={isComplete ? undefined : () => setLimit(limit * 2)}
    />
  );
}
