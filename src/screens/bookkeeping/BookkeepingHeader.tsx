import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TabHeader} from '../../components/Header';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {closeBefore} from '../../components/overlays/closeBefore';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormat} from '../../context/FormatContext';
import {useOverlays} from '../../context/OverlayContext';
import type {Month} from '../../domain/dates';
import {useRecordNames} from '../../hooks/useRecordNames';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {preferencesChanged} from '../../store/preferencesSlice';
import {selectCurrentLedgerId} from '../../store/records/catalogSelectors';
import {layout} from '../../theme/layout';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens';
import {LedgerSwitcher} from './LedgerSwitcher';

interface BookkeepingHeaderProps {
  month: Month;
  isCalendar: boolean;
}

export function BookkeepingHeader({
  month,
  isCalendar,
}: BookkeepingHeaderProps): ReactElement {
  const {t} = useTranslation();
  const {formatMonth} = useFormat();
  const {showSheet} = useOverlays();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {getLedgerName} = useRecordNames();
  const ledgerName = getLedgerName(useAppSelector(selectCurrentLedgerId));

  const showLedgerSwitcher = (): void =>
    showSheet({
      title: t('bookkeeping.ledgers.title', {month: formatMonth(month)}),
      renderContent: close => (
        <LedgerSwitcher
          month={month}
          onSelect={closeBefore(close, ledgerId =>
            dispatch(preferencesChanged({ledgerId})),
          )}
          onManage={closeBefore(close, () => navigation.navigate('Ledgers'))}
        />
      ),
    });

  return (
    <TabHeader
      title={
        <Touchable
          aria-label={t('bookkeeping.ledgers.switch', {name: ledgerName})}
          onPress={showLedgerSwitcher}
          style={[layout.row, styles.title]}>
          <Text
            variant="title"
            color="accentText"
            numberOfLines={1}
            style={layout.shrink}>
            {ledgerName}
          </Text>
          <Icon name="chevron-down" color="accentText" />
        </Touchable>
      }>
      <IconButton
        icon="magnify"
        label={t('common.actions.search')}
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon={isCalendar ? 'format-list-bulleted' : 'calendar-month-outline'}
        label={t(
          isCalendar ? 'bookkeeping.showList' : 'bookkeeping.showCalendar',
        )}
        onPress={() =>
          dispatch(
            preferencesChanged({
              bookkeepingView: isCalendar ? 'list' : 'calendar',
            }),
          )
        }
      />
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  title: {
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
  },
});
