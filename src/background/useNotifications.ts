import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useMembershipsQuery } from '../api/memberships';
import { useRedemptionsQuery } from '../api/redemptions';
import type { LiveEvent } from '../api/types';
import { useServices } from '../services/ServicesContext';
import { usePermission } from '../services/usePermission';
import { useStores } from '../stores/StoresContext';
import { useSettings } from '../stores/useSettings';
import { buildEventMessage, buildReminders } from './notificationContent';

/** Keeps the reminders scheduled, and returns the function that notifies of a live event. */
export function useNotifications(): (event: LiveEvent) => void {
  const { t } = useTranslation('notifications');
  const { push, crashReports } = useServices();
  const settings = useSettings().notifications;
  const memberships = useMembershipsQuery().data;
  const redemptions = useRedemptionsQuery().data;
  const offsetMs = useStore(useStores().serverClock, state => state.offsetMs);
  const isAllowed = usePermission('notifications').status === 'granted';
  const [isRegistered, setIsRegistered] = useState(false);

  useEffect(() => {
    push
      .register(t('channelName'))
      .then(() => setIsRegistered(true), crashReports.recordError);
  }, [push, crashReports, t]);

  const context = useMemo(
    () =>
      isAllowed && isRegistered && memberships && redemptions
        ? { t, settings, memberships, redemptions }
        : null,
    [isAllowed, isRegistered, t, settings, memberships, redemptions],
  );

  useEffect(() => {
    if (context) {
      const reminders = buildReminders(context, Date.now() + offsetMs).map(
        reminder => ({ ...reminder, timestamp: reminder.timestamp - offsetMs }),
      );
      push.replaceReminders(reminders).catch(crashReports.recordError);
    }
  }, [context, offsetMs, push, crashReports]);

  return function notifyOfEvent(event) {
    const message = context && buildEventMessage(event, context);
    if (message) {
      push.show(message).catch(crashReports.recordError);
    }
  };
}
