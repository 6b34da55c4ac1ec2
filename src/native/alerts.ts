import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import type {NotificationSettings} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import type {AlertAccess, AlertLimit, PhaseAlert} from '../types/focus';

const ALERT_ID = 'phase-end';

// An Android channel's sound can't be changed, so chime on and off are two.
const CHIMING = {id: 'timer-chime', name: 'Timer', sound: 'chime'};
const SILENT = {id: 'timer-silent', name: 'Timer, chime off', sound: undefined};

const accessOf = (settings: NotificationSettings): AlertAccess => {
  if (settings.authorizationStatus < AuthorizationStatus.AUTHORIZED) {
    return 'denied';
  }
  return settings.android.alarm === AndroidNotificationSetting.DISABLED
    ? 'inexact'
    : 'exact';
};

export const readAlertAccess = async () =>
  accessOf(await notifee.getNotificationSettings());

export const requestAlertAccess = async () =>
  accessOf(await notifee.requestPermission({badge: false, carPlay: false}));

/** Replaces any earlier alert. Resolves to whether the system will show it. */
export const scheduleAlert = async (alert: PhaseAlert): Promise<boolean> => {
  const access = await readAlertAccess();
  const channel = alert.isAudible ? CHIMING : SILENT;
  await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
    vibration: alert.isAudible,
  });
  await notifee.createTriggerNotification(
    {
      id: ALERT_ID,
      title: alert.title,
      body: alert.body,
      android: {
        channelId: channel.id,
        smallIcon: 'ic_timer',
        pressAction: {id: 'default'},
        // Android 7 has no channels, and reads these two here.
        importance: AndroidImportance.HIGH,
        ...(alert.isAudible && {sound: channel.sound}),
      },
      ios: alert.isAudible ? {sound: 'chime.wav'} : {},
    },
    {
      type: TriggerType.TIMESTAMP,
      // iOS drops the milliseconds, which would make the alert early.
      timestamp:
        Platform.OS === 'ios' ? Math.ceil(alert.at / 1000) * 1000 : alert.at,
      alarmManager: {
        // Asked for an exact alarm that it may not set, notifee sets none.
        type:
          access === 'exact'
            ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
            : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    },
  );
  return access !== 'denied' && !(await notifee.isChannelBlocked(channel.id));
};

/** Withdraws the alert, whether it is waiting or showing. */
export const cancelAlert = () => notifee.cancelNotification(ALERT_ID);

/** Null where the app can't open the system's settings. */
export const openAlertSettings:
  ((limit: AlertLimit) => unknown) | null = limit =>
  limit === 'inexact'
    ? notifee.openAlarmPermissionSettings()
    : Linking.openSettings();

/** notifee requires a handler. A phase that ends meanwhile is recorded on return. */
export const acceptBackgroundAlertEvents = () =>
  notifee.onBackgroundEvent(async () => {});
