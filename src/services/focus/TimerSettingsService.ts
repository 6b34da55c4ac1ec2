import {timerSettingsSchema} from '../../types/focus';
import type {TimerSettings} from '../../types/focus';
import type {ServiceContext} from '../ServiceContext';
import {write} from '../write';

export const readTimerSettings = async (
  context: ServiceContext,
): Promise<TimerSettings> => {
  const [row] = await context.db.query<Record<keyof TimerSettings, number>>(
    `SELECT focus_min AS focusMin, short_break_min AS shortBreakMin,
       long_break_min AS longBreakMin, long_break_every AS longBreakEvery,
       chime_on AS chimeOn
     FROM settings`,
  );
  return {...row, chimeOn: row.chimeOn === 1};
};

export const saveTimerSettings = (
  context: ServiceContext,
  input: TimerSettings,
) =>
  write(context, {
    schema: timerSettingsSchema,
    input,
    plan: settings => [
      {
        sql: `UPDATE settings SET focus_min = ?, short_break_min = ?,
                long_break_min = ?, long_break_every = ?, chime_on = ?`,
        params: [
          settings.focusMin,
          settings.shortBreakMin,
          settings.longBreakMin,
          settings.longBreakEvery,
          Number(settings.chimeOn),
        ],
      },
    ],
  });
