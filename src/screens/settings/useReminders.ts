import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSheetsDismissal} from '../../components/overlays/useSheetsDismissal';
import {useOverlays} from '../../context/OverlayContext';
import {useServices} from '../../context/ServicesContext';
import {useForegroundEffect} from '../../hooks/useForegroundEffect';
import {navigationRef} from '../../navigation/navigationRef';
import type {ReminderId} from '../../services/types';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsLocked} from '../../store/lock/lockSlice';
import {
  scheduleReminder,
  selectReminderTime,
} from '../../store/reminders/reminderThunks';

/** Android repeats every 24 hours, so only rescheduling holds the time across daylight saving and travel. */
function useReminderSchedule(id: ReminderId): void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {showToast} = useOverlays();
  const time = useAppSelector(state => selectReminderTime(state, id));
  useForegroundEffect(
    useCallback(async () => {
      const isApplied = await dispatch(
        scheduleReminder(id, time, {
          title: t(`settings.reminders.${id}.title`),
          body: t(`settings.reminders.${id}.body`),
          channelName: t('settings.sections.reminders'),
        }),
      );
      if (!isApplied && time !== null) {
        showToast({
          message: t('settings.reminders.failed'),
          isError: true,
          isBackground: true,
        });
      }
    }, [dispatch, id, showToast, t, time]),
  );
}

function openReminderScreen(id: ReminderId): void {
  const routeName = navigationRef.getRootState()?.routes.at(-1)?.name;
  if (id === 'deposit') {
    // A changed form asks before it is closed.
    navigationRef.navigate('Tabs', {screen: 'Savings'}, {pop: true});
  } else if (routeName !== 'EntryEditor') {
    if (routeName === 'Tabs') {
      navigationRef.navigate('Tabs', {screen: 'Bookkeeping'});
    }
    navigationRef.navigate('EntryEditor');
  }
}

/** Holds a press until the app is unlocked. */
function useReminderPresses(): void {
  const {notifier} = useServices();
  const dismissSheets = useSheetsDismissal();
  const canNavigate = useAppSelector(
    state => state.preferences.isOnboarded && !selectIsLocked(state),
  );
  const [pressedId, setPressedId] = useState<ReminderId | null>(null);
  const handlePress = useEffectEvent(async (id: ReminderId) => {
    if (await dismissSheets()) {
      openReminderScreen(id);
    }
  });
  useEffect(() => notifier.subscribeToPresses(setPressedId), [notifier]);
  useEffect(() => {
    if (pressedId !== null && canNavigate) {
      setPressedId(null);
      handlePress(pressedId);
    }
  }, [canNavigate, pressedId]);
}

export function useReminders(): void {
  useReminderSchedule('deposit');
  useReminderSchedule('entry');
  useReminderPresses();
}
