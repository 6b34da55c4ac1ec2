import type {Statement} from '../../database/transaction';
import type {
  CompletedSession,
  FocusDay,
  FocusSession,
  HistoryPage,
} from '../../types/focus';
import {addDays, dayOf, startOfDay} from '../../utils/localDays';
import type {ServiceContext} from '../ServiceContext';
import {write} from '../write';

const PAGE_SESSIONS = 60;

export const sessionInsert = (session: FocusSession): Statement => ({
  sql: `INSERT INTO focus_sessions (id, phase, planned_minutes, started_at, ended_at, completed)
        VALUES (?, ?, ?, ?, ?, ?)`,
  params: [
    session.id,
    session.phase,
    session.plannedMinutes,
    session.startedAt,
    session.endedAt,
    Number(session.completed),
  ],
});

export const deleteSession = (context: ServiceContext, id: string) =>
  write(context, {
    plan: () => [
      {sql: 'DELETE FROM focus_sessions WHERE id = ?', params: [id]},
    ],
  });

const emptyDay = (day: string): FocusDay => ({
  day,
  sessions: [],
  focusCount: 0,
  focusMinutes: 0,
});

/** The days from `first` to `last` that have a completed session, newest first. */
const readDays = async (
  context: ServiceContext,
  first: string,
  last: string,
) => {
  const sessions = await context.db.query<CompletedSession>(
    `SELECT id, phase, planned_minutes AS plannedMinutes,
       started_at AS startedAt, ended_at AS endedAt
     FROM focus_sessions WHERE completed AND ended_at >= ? AND ended_at < ?
     ORDER BY ended_at DESC`,
    [startOfDay(first), startOfDay(addDays(last, 1))],
  );
  const days = new Map<string, FocusDay>();
  for (const session of sessions) {
    const day = dayOf(session.endedAt);
    const entry = days.get(day) ?? emptyDay(day);
    days.set(day, entry);
    entry.sessions.push(session);
    if (session.phase === 'focus') {
      entry.focusCount += 1;
      entry.focusMinutes += session.plannedMinutes;
    }
  }
  return [...days.values()];
};

export const readDay = async (context: ServiceContext, day: string) =>
  (await readDays(context, day, day))[0] ?? emptyDay(day);

/** Seven calendar days ending with `today`, oldest first, empty ones too. */
export const readWeek = (context: ServiceContext, today: string) =>
  Promise.all(
    [6, 5, 4, 3, 2, 1, 0].map(ago => readDay(context, addDays(today, -ago))),
  );

/** The days of the latest few completed sessions that ended before `day`. */
const daysBefore = async (
  context: ServiceContext,
  day: string,
  count: number,
) => {
  const rows = await context.db.query<{endedAt: string}>(
    `SELECT ended_at AS endedAt FROM focus_sessions
     WHERE completed AND ended_at < ? ORDER BY ended_at DESC LIMIT ?`,
    [startOfDay(day), count],
  );
  return rows.map(row => dayOf(row.endedAt));
};

/** Later than any session, even one recorded while the clock was set ahead. */
export const NEWEST_DAY = '9000-01-01';

/** A screenful or so from `day` back, in whole days so that each total is whole. */
export const readHistoryPage = async (
  context: ServiceContext,
  day: string,
): Promise<HistoryPage> => {
  const recent = await daysBefore(context, addDays(day, 1), PAGE_SESSIONS);
  const first = recent.pop() ?? day;
  const [earlierDay = null] = await daysBefore(context, first, 1);
  return {days: await readDays(context, first, day), earlierDay};
};
