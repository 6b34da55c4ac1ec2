import type {AlertAccess, PhaseAlert} from '../types/focus';
import {playChime} from './chime.web';

let waiting: ReturnType<typeof setTimeout> | undefined;
let showing: Notification | undefined;

// Safari on an iPhone has no Notification.
const canNotify = 'Notification' in window;

export const readAlertAccess = async (): Promise<AlertAccess> =>
  canNotify && Notification.permission === 'granted' ? 'exact' : 'denied';

export const requestAlertAccess = async () => {
  if (canNotify) {
    await Notification.requestPermission();
  }
  return readAlertAccess();
};

export const cancelAlert = async () => {
  clearTimeout(waiting);
  showing?.close();
};

/** Lasts only while the tab is open. */
export const scheduleAlert = async (alert: PhaseAlert) => {
  await cancelAlert();
  if ((await readAlertAccess()) === 'denied') {
    return false;
  }
  waiting = setTimeout(() => {
    // A browser's notification can't carry a sound of ours.
    if (alert.isAudible) {
      playChime();
    }
    if (document.hidden) {
      showing = new Notification(alert.title, {body: alert.body, silent: true});
      showing.onclick = () => window.focus();
    }
  }, alert.at - Date.now());
  return true;
};

export const openAlertSettings = null;
