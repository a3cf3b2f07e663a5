import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useServices} from '../../context/ServicesContext';

const RESEND_DELAY_MS = 30_000;

interface ResendButtonProps {
  /** Milliseconds since the Unix epoch. */
  sentAtMs: number;
  isLoading: boolean;
  onPress(): void;
}

export function ResendButton({
  sentAtMs,
  isLoading,
  onPress,
}: ResendButtonProps): ReactElement {
  const {t} = useTranslation();
  const {clock} = useServices();
  const [nowMs, setNowMs] = useState(sentAtMs);
  const elapsedMs = Math.max(nowMs - sentAtMs, 0);
  const seconds = Math.ceil((RESEND_DELAY_MS - elapsedMs) / 1000);
  const isWaiting = seconds > 0;

  // Reads the clock, because timers pause while the user is in the mail app.
  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const timer = setInterval(() => setNowMs(clock.now()), 1000);
    return () => clearInterval(timer);
  }, [clock, isWaiting]);

  return (
    <Button
      variant="text"
      size="compact"
      label={
        isWaiting
          ? t('sync.signIn.resendCountdown', {seconds})
          : t('sync.signIn.resend')
      }
      isDisabled={isWaiting}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
