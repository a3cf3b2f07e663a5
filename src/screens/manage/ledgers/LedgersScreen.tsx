import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {StackHeader} from '../../../components/Header';
import {getRecordTile} from '../../../components/recordTiles';
import {Screen} from '../../../components/Screen';
import {useFormat} from '../../../context/FormatContext';
import {usePremiumGate} from '../../../hooks/usePremiumGate';
import type {ScreenProps} from '../../../navigation/types';
import {selectNewLedgerRequest} from '../../../store/catalog/ledgerThunks';
import {useAppSelector, useAppStore} from '../../../store/hooks';
import {
  selectAllLedgers,
  selectLedgers,
} from '../../../store/records/catalogSelectors';
import {saveRecords} from '../../../store/records/recordThunks';
import {HiddenRows} from '../HiddenRows';
import {ReorderableRows, ReorderToggle} from '../ReorderableRows';

export function LedgersScreen({
  navigation,
}: ScreenProps<'Ledgers'>): ReactElement {
  const {t} = useTranslation();
  const {getName} = useFormat();
  const store = useAppStore();
  const runIfAllowed = usePremiumGate();
  const ledgers = useAppSelector(selectLedgers);
  const allLedgers = useAppSelector(selectAllLedgers);
  const [isReordering, setIsReordering] = useState(false);
  const openNewLedger = (): void =>
    runIfAllowed(selectNewLedgerRequest(store.getState()), () =>
      navigation.navigate('LedgerEditor'),
    );

  return (
    <Screen
      header={
        <StackHeader title={t('manage.ledgers.title')}>
          <ReorderToggle
            isReordering={isReordering}
            onChange={setIsReordering}
          />
        </StackHeader>
      }
      footer={
        <Button
          icon="plus"
          label={t('manage.ledgers.add')}
          onPress={openNewLedger}
        />
      }>
      <ReorderableRows
        records={ledgers}
        isReordering={isReordering}
        onOpen={ledger =>
          navigation.navigate('LedgerEditor', {ledgerId: ledger.id})
        }
        onReorder={changedLedgers =>
          store.dispatch(saveRecords({ledgers: changedLedgers}))
        }
      />
      <HiddenRows
        records={allLedgers.filter(ledger => !ledgers.includes(ledger))}
        getName={getName}
        getTile={getRecordTile}
        onUnhide={ledger =>
          store.dispatch(saveRecords({ledgers: [{...ledger, deleted: false}]}))
        }
      />
    </Screen>
  );
}
