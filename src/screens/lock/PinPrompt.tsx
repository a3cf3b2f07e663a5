import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FAILURE_LIMIT} from '../../domain/lock';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {checkPin, type PinCheckResult} from '../../store/lock/lockThunks';
import {type PinKey, PinPad} from './PinPad';
import {useLockoutCountdown} from './useLockoutCountdown';

interface PinPromptProps {
  title: string;
  extraKey?: PinKey;
  onCorrect(): void;
}

/** Asks for the stored PIN, and checks it at the last digit. */
export function PinPrompt({
  title,
  extraKey,
  onCorrect,
}: PinPromptProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {pinLength, attempts} = useAppSelector(state => state.lock);
  const lockoutSecondCount = useLockoutCountdown();
  const [pin, setPin] = useState('');
  const [results, setResults] = useState<PinCheckResult[]>([]);
  const isCheckingRef = useRef(false);

  async function changePin(nextPin: string): Promise<void> {
    if (isCheckingRef.current) {
      return;
    }
    setPin(nextPin);
    if (nextPin.length < pinLength) {
      return;
    }
    isCheckingRef.current = true;
    const result = await dispatch(checkPin(nextPin));
    isCheckingRef.current = false;
    if (result === 'correct') {
      onCorrect();
    } else {
      setPin('');
      setResults(current => [...current, result]);
    }
  }

  function getMessage(): string | undefined {
    if (lockoutSecondCount > 0) {
      return t('lock.lockedOut', {count: lockoutSecondCount});
    }
    if (results.at(-1) === 'failed') {
      return t('lock.checkFailed');
    }
    const remainingCount = FAILURE_LIMIT - attempts.failureCount;
    return attempts.failureCount > 0 && remainingCount > 0
      ? t('lock.wrongPin', {count: remainingCount})
      : undefined;
  }

  return (
    <PinPad
      title={title}
      message={getMessage()}
      isError
      pin={pin}
      dotCount={pinLength}
      rejectionCount={results.length}
      isDisabled={lockoutSecondCount > 0}
      extraKey={extraKey}
      onChange={changePin}
    />
  );
}
