import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {RowCard} from '../../components/Card';
import {Row} from '../../components/Row';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {selectOpenDebts} from '../../store/debts/debtSelectors';
import {useAppSelector} from '../../store/hooks';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens';
import {OpenDebtRow} from '../debts/OpenDebtRow';

const PREVIEW_DEBT_COUNT = 4;

/** The open debts that are due first. */
export function DebtsSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const debts = useAppSelector(selectOpenDebts);
  const omittedCount = debts.length - PREVIEW_DEBT_COUNT;
  const openDebts = (): void => navigation.navigate('Debts');
  return (
    <>
      <SectionHeader title={t('debts.title')}>
        <Touchable onPress={openDebts} style={styles.link}>
          <Text variant="captionStrong" color="accentText">
            {t('common.actions.seeAll')}
          </Text>
        </Touchable>
      </SectionHeader>
      <RowCard>
        {debts.slice(0, PREVIEW_DEBT_COUNT).map(progress => (
          <OpenDebtRow key={progress.debt.id} progress={progress} />
        ))}
        {omittedCount > 0 && (
          <Row
            hasChevron
            title={t('assets.moreDebts', {count: omittedCount})}
            tile={{icon: 'dots-horizontal', color: 'grey'}}
            onPress={openDebts}
          />
        )}
        {debts.length === 0 && (
          <Row
            hasChevron
            title={t('assets.addDebt')}
            subtitle={t('assets.noDebts')}
            tile={{icon: 'plus', color: 'teal'}}
            onPress={() => navigation.navigate('DebtEditor')}
          />
        )}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps this header as low as those without a link.
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
