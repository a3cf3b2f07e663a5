import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EditorScreen} from '../../../components/form/EditorScreen';
import {useScreenForm} from '../../../components/form/useScreenForm';
import type {Appearance} from '../../../components/pickers/AppearancePicker';
import {useFormat} from '../../../context/FormatContext';
import {useOverlays} from '../../../context/OverlayContext';
import {getChangedFields} from '../../../domain/changedFields';
import {usePremiumGate} from '../../../hooks/usePremiumGate';
import {useUndoToast} from '../../../hooks/useUndoToast';
import type {ScreenProps} from '../../../navigation/types';
import {
  addLedger,
  hideLedger,
  selectIsLastLedger,
  selectNewLedgerRequest,
} from '../../../store/catalog/ledgerThunks';
import {useAppSelector, useAppStore} from '../../../store/hooks';
import {selectIsRequestAllowed} from '../../../store/premiumSelectors';
import {selectLedgersById} from '../../../store/records/catalogSelectors';
import {saveRecords} from '../../../store/records/recordThunks';
import type {Ledger} from '../../../types/records';
import {createIdentitySchema, IdentityFields} from '../IdentityFields';

const DEFAULT_APPEARANCE: Appearance = {
  icon: 'notebook-outline',
  color: 'blue',
};

export function LedgerEditorScreen({
  route,
}: ScreenProps<'LedgerEditor'>): ReactElement {
  const {t} = useTranslation();
  const {getName} = useFormat();
  const store = useAppStore();
  const {showDialog} = useOverlays();
  const showUndoToast = useUndoToast();
  const runIfAllowed = usePremiumGate();
  const ledger = useAppSelector(selectLedgersById).get(
    route.params?.ledgerId ?? '',
  );
  const [original] = useState(ledger);
  const {icon, color} = ledger ?? DEFAULT_APPEARANCE;

  const form = useScreenForm({
    schema: createIdentitySchema(t),
    initialValues: {
      name: ledger ? getName(ledger) : '',
      appearance: {icon, color},
    },
    onSubmit: ({name, appearance}): boolean => {
      if (ledger && original) {
        const changes = getChangedFields(
          {...original, name: getName(original)},
          {...appearance, name},
        );
        // An unchanged built-in name stays null, so that it remains translated.
        store.dispatch(saveRecords({ledgers: [{...ledger, ...changes}]}));
        form.leave();
        return true;
      }
      const state = store.getState();
      const request = selectNewLedgerRequest(state);
      runIfAllowed(request, () => {
        store.dispatch(addLedger({name, ...appearance}));
        form.leave();
      });
      return selectIsRequestAllowed(state, request);
    },
  });

  const hideWithUndo = (target: Ledger): void => {
    if (selectIsLastLedger(store.getState(), target.id)) {
      showDialog({
        title: t('manage.ledgers.lastTitle'),
        message: t('manage.ledgers.lastMessage'),
        confirmLabel: t('common.actions.ok'),
        cancelLabel: null,
      });
      return;
    }
    showUndoToast(
      t('manage.hiddenToast', {name: getName(target)}),
      store.dispatch(hideLedger(target)),
    );
    form.leave();
  };

  return (
    <EditorScreen
      title={t(ledger ? 'manage.ledgers.edit' : 'manage.ledgers.newTitle')}
      onSave={form.submit}>
      <IdentityFields
        name={form.getFieldProps('name')}
        appearance={form.getFieldProps('appearance')}
      />
      {ledger && (
        <Button
          variant="dangerText"
          icon="eye-off-outline"
          label={t('manage.ledgers.hide')}
          onPress={() => hideWithUndo(ledger)}
        />
      )}
    </EditorScreen>
  );
}
