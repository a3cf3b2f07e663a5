import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StackHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {useOverlays} from '../../context/OverlayContext';
import {MAX_PIN_LENGTH, MIN_PIN_LENGTH} from '../../domain/lock';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch} from '../../store/hooks';
import {removePin} from '../../store/lock/lockThunks';
import {NewPinScreen} from './NewPinScreen';
import {PinPrompt} from './PinPrompt';
import type {PinAction} from './routes';

function PinEditor({
  action,
  onClose,
}: {
  action: PinAction;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {showToast} = useOverlays();
  const [needsCurrentPin, setNeedsCurrentPin] = useState(
    action === 'change' || action === 'disable',
  );
  const header = (
    <StackHeader
      title={t(`lock.editor.titles.${action}`)}
      leaveAction="close"
    />
  );

  function finishAction(): void {
    onClose();
    showToast({message: t(`lock.editor.results.${action}`)});
  }

  async function disableLock(): Promise<void> {
    if (await dispatch(removePin())) {
      finishAction();
    } else {
      onClose();
      showToast({message: t('lock.editor.removeFailed'), isError: true});
    }
  }

  if (needsCurrentPin) {
    return (
      <Screen header={header}>
        <PinPrompt
          title={t('lock.editor.current')}
          onCorrect={
            action === 'disable' ? disableLock : () => setNeedsCurrentPin(false)
          }
        />
      </Screen>
    );
  }
  return (
    <NewPinScreen
      header={header}
      title={t(
        action === 'create' ? 'lock.editor.choose' : 'lock.editor.chooseNew',
      )}
      hint={t(
        action === 'replace' ? 'lock.editor.replaceHint' : 'lock.editor.hint',
        {min: MIN_PIN_LENGTH, max: MAX_PIN_LENGTH},
      )}
      onSaved={finishAction}
    />
  );
}

export function PinEditorScreen({
  navigation,
  route: {params},
}: ScreenProps<'PinEditor'>): ReactElement {
  // A forgotten PIN can change the action of an editor that is already open.
  return (
    <PinEditor
      key={params.action}
      action={params.action}
      onClose={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
