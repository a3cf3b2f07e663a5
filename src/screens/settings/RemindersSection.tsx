import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Icon, type IconTileProps} from '../../components/Icon';
import {closeBefore} from '../../components/overlays/closeBefore';
import {DraftEditor} from '../../components/pickers/DraftEditor';
import {TimePicker} from '../../components/pickers/TimePicker';
import {Row} from '../../components/Row';
import {useOverlays} from '../../context/OverlayContext';
import {useServices} from '../../context/ServicesContext';
import type {LocalTime} from '../../domain/dates';
import {useForegroundEffect} from '../../hooks/useForegroundEffect';
import type {NotificationPermission, ReminderId} from '../../services/types';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectReminderTime,
  setReminderTime,
} from '../../store/reminders/reminderThunks';
import {SettingsSection} from './SettingsSection';

const REMINDERS: Record<
  ReminderId,
  {tile: IconTileProps; defaultTime: LocalTime}
> = {
  deposit: {
    tile: {icon: 'piggy-bank-outline', color: 'orange'},
    defaultTime: '09:00',
  },
  entry: {
    tile: {icon: 'bell-ring-outline', color: 'pink'},
    defaultTime: '21:00',
  },
};

function ReminderRow({
  id,
  requestPermission,
}: {
  id: ReminderId;
  requestPermission(): Promise<void>;
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {showSheet} = useOverlays();
  const time = useAppSelector(state => selectReminderTime(state, id));
  const title = t(`settings.reminders.${id}.label`);

  // The permission comes first, because saving the time schedules the notification.
  async function enableReminder(nextTime: LocalTime): Promise<void> {
    await requestPermission();
    dispatch(setReminderTime(id, nextTime));
  }

  const pickTime = (): void =>
    showSheet({
      title,
      renderContent: close => (
        <>
          <DraftEditor
            initialValue={time ?? REMINDERS[id].defaultTime}
            renderEditor={(value, onChange) => (
              <TimePicker value={value} onChange={onChange} />
            )}
            onDone={closeBefore(close, enableReminder)}
          />
          {time !== null && (
            <Button
              variant="secondary"
              label={t('settings.reminders.turnOff')}
              onPress={closeBefore(close, () =>
                dispatch(setReminderTime(id, null)),
              )}
            />
          )}
        </>
      ),
    });

  return (
    <Row
      hasChevron
      tile={REMINDERS[id].tile}
      title={title}
      value={time ?? t('settings.off')}
      onPress={pickTime}
    />
  );
}

export function RemindersSection(): ReactElement {
  const {t} = useTranslation();
  const {notifier, crashReporter} = useServices();
  const [permission, setPermission] = useState<NotificationPermission>();
  // Android reports `denied` before its first prompt, so only a reminder that is on gives it meaning.
  const hasReminder = useAppSelector(
    state =>
      selectReminderTime(state, 'deposit') !== null ||
      selectReminderTime(state, 'entry') !== null,
  );
  const trackPermission = useCallback(
    (query: Promise<NotificationPermission>) =>
      query.then(setPermission, error => crashReporter.captureError(error)),
    [crashReporter],
  );
  useForegroundEffect(
    useCallback(
      () => trackPermission(notifier.getPermission()),
      [notifier, trackPermission],
    ),
  );
  const requestPermission = (): Promise<void> =>
    trackPermission(notifier.requestPermission());

  return (
    <SettingsSection title={t('settings.sections.reminders')}>
      <ReminderRow id="deposit" requestPermission={requestPermission} />
      <ReminderRow id="entry" requestPermission={requestPermission} />
      {hasReminder && permission === 'denied' && (
        <Row
          role="link"
          tile={{icon: 'bell-off-outline', color: 'grey'}}
          title={t('settings.reminders.notificationsOff')}
          titleColor="warningText"
          subtitle={t('settings.reminders.notificationsOffDetail')}
          trailing={<Icon name="open-in-new" size={20} color="accentText" />}
          onPress={() => notifier.openSettings()}
        />
      )}
    </SettingsSection>
  );
}
