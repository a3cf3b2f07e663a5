import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Row} from '../../components/Row';
import type {DebtProgress} from '../../domain/debts/progress';
import {layout} from '../../theme/layout';
import {useIsNarrow} from '../../theme/useIsNarrow';
import {DEBT_TILES} from './debtTiles';
import {useDebtActions} from './useDebtActions';
import {useDebtDescription} from './useDebtDescription';

export function EndedDebtRow({
  progress,
}: {
  progress: DebtProgress;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {restoreWithUndo} = useDebtActions(progress);
  const {description} = useDebtDescription(progress, {showsPrincipal: true});
  const isNarrow = useIsNarrow();
  const {id: debtId, counterparty: name} = progress.debt;
  return (
    <View style={!isNarrow && layout.row}>
      <Row
        title={name}
        subtitle={description}
        tile={{...DEBT_TILES[progress.kind], color: 'grey'}}
        onPress={() => navigation.navigate('DebtDetail', {debtId})}
        style={isNarrow ? styles.stackedRow : styles.row}
      />
      <Button
        variant="text"
        size="compact"
        label={t('common.actions.restore')}
        accessibilityLabel={t('debts.actions.restoreNamed', {name})}
        onPress={restoreWithUndo}
        style={isNarrow && styles.stackedButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, paddingRight: 0},
  stackedRow: {paddingBottom: 0},
  stackedButton: {alignSelf: 'flex-end'},
});
