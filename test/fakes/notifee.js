import {NativeModules, Platform} from 'react-native';

// This stands in for notifee's native module only. Its JavaScript, with all its
// validation, runs for real.
const EXACT_ALARM_TYPES = [2, 3, 4];

const isAndroid = Platform.OS === 'android';

const freshSystem = () => ({
  /** What the user will answer, and has answered. */
  willAllow: true,
  isAllowed: undefined,
  prompts: 0,
  /** Android 14 denies these until the user allows them. iOS has no such setting. */
  allowsExactAlarms: !isAndroid,
  inexactDelayMs: 120_000,
  blockedChannels: [],
  channels: new Map(),
  waiting: new Map(),
  /** Every notification that was shown, with its time and sound. */
  shown: [],
  openedSettings: [],
});

export const notifications = freshSystem();

export const resetNotifications = () => {
  notifications.waiting.forEach(({timer}) => clearTimeout(timer));
  Object.assign(notifications, freshSystem());
};

const settings = async () => {
  // Android never reports "not asked yet".
  const isUnasked = notifications.isAllowed === undefined && !isAndroid;
  return {
    authorizationStatus: isUnasked ? -1 : Number(!!notifications.isAllowed),
    android: {alarm: Number(notifications.allowsExactAlarms)},
  };
};

const cancel = async id => {
  clearTimeout(notifications.waiting.get(id)?.timer);
  notifications.waiting.delete(id);
};

// Both phones sound a notification in the foreground too.
const show = ({id, title, body, android, ios}) => {
  notifications.waiting.delete(id);
  const channel = notifications.channels.get(android?.channelId);
  const isBlocked =
    isAndroid &&
    (!channel || notifications.blockedChannels.includes(channel.id));
  if (notifications.isAllowed && !isBlocked) {
    const {sound} = isAndroid ? channel : ios;
    notifications.shown.push({at: Date.now(), title, body, sound});
  }
};

NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 34,
  addListener() {},
  removeListeners() {},
  getNotificationSettings: settings,
  requestPermission: () => {
    notifications.prompts += 1;
    notifications.isAllowed ??= notifications.willAllow;
    return settings();
  },
  createChannel: async channel => {
    // A channel keeps the sound that it was first given.
    if (!notifications.channels.has(channel.id)) {
      notifications.channels.set(channel.id, channel);
    }
  },
  isChannelBlocked: async id => notifications.blockedChannels.includes(id),
  createTriggerNotification: async (notification, trigger) => {
    cancel(notification.id);
    const isExact = EXACT_ALARM_TYPES.includes(trigger.alarmManager?.type);
    if (isAndroid && isExact && !notifications.allowsExactAlarms) {
      return;
    }
    const at = isAndroid
      ? trigger.timestamp + (isExact ? 0 : notifications.inexactDelayMs)
      : Math.floor(trigger.timestamp / 1000) * 1000;
    const timer = setTimeout(() => show(notification), at - Date.now());
    notifications.waiting.set(notification.id, {at, timer});
  },
  cancelNotification: cancel,
  cancelAllNotificationsWithIds: async ids => ids.forEach(cancel),
  openAlarmPermissionSettings: async () => {
    notifications.openedSettings.push('alarms');
  },
};
