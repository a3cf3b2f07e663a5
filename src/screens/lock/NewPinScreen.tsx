import {type ReactElement, type ReactNode, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {MAX_PIN_LENGTH, MIN_PIN_LENGTH} from '../../domain/lock';
import {useAppDispatch} from '../../store/hooks';
import {savePin} from '../../store/lock/lockThunks';
import {PinPad} from './PinPad';

interface NewPinScreenProps {
  header: ReactNode;
  title: string;
  hint: string;
  onSaved(): void;
}

/** Asks for a PIN twice, and stores it. */
export function NewPinScreen({
  header,
  title,
  hint,
  onSaved,
}: NewPinScreenProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [pin, setPin] = useState('');
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [errors, setErrors] = useState<string[]>([]);
  const isSavingRef = useRef(false);

  function startStep(nextFirstPin: string | null): void {
    if (!isSavingRef.current) {
      setFirstPin(nextFirstPin);
      setPin('');
    }
  }

  function rejectPin(error: string): void {
    setErrors(current => [...current, error]);
    startStep(null);
  }

  async function changePin(nextPin: string): Promise<void> {
    if (isSavingRef.current) {
      return;
    }
    setPin(nextPin);
    if (nextPin.length !== firstPin?.length) {
      return;
    }
    if (nextPin !== firstPin) {
      rejectPin(t('lock.editor.mismatch'));
      return;
    }
    isSavingRef.current = true;
    const isSaved = await dispatch(savePin(nextPin));
    isSavingRef.current = false;
    if (isSaved) {
      onSaved();
    } else {
      rejectPin(t('lock.editor.saveFailed'));
    }
  }

  const isConfirming = firstPin !== null;
  const error = !isConfirming && pin === '' ? errors.at(-1) : undefined;
  return (
    <Screen
      header={header}
      footer={
        isConfirming ? (
          <Button
            variant="text"
            label={t('lock.editor.startAgain')}
            onPress={() => startStep(null)}
          />
        ) : (
          <Button
            label={t('common.actions.continue')}
            isDisabled={pin.length < MIN_PIN_LENGTH}
            onPress={() => startStep(pin)}
          />
        )
      }>
      <PinPad
        title={isConfirming ? t('lock.editor.confirm') : title}
        message={isConfirming ? undefined : (error ?? hint)}
        isError={error !== undefined}
        pin={pin}
        dotCount={firstPin?.length ?? Math.max(MIN_PIN_LENGTH, pin.length)}
        maxLength={firstPin?.length ?? MAX_PIN_LENGTH}
        rejectionCount={errors.length}
        onChange={changePin}
      />
    </Screen>
  );
}
