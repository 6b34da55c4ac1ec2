import type {Statement} from '../../database/transaction';
import {timerCommandSchema} from '../../types/focus';
import type {Timer, TimerCommand} from '../../types/focus';
import type {ServiceContext} from '../ServiceContext';
import {write} from '../write';
import {sessionInsert} from './SessionService';
import {stepTimer} from './timerRules';
import {readTimerSettings} from './TimerSettingsService';

export const readTimer = async (context: ServiceContext): Promise<Timer> => {
  const [timer] = await context.db.query<Timer>(
    `SELECT phase, status, started_at AS startedAt, planned_minutes AS plannedMinutes,
       ends_at AS endsAt, remaining_sec AS remainingSec,
       focus_count_in_cycle AS focusCountInCycle
     FROM timer_state`,
  );
  return timer;
};

const timerUpdate = (timer: Timer): Statement => ({
  sql: `UPDATE timer_state SET phase = ?, status = ?, started_at = ?, planned_minutes = ?,
          ends_at = ?, remaining_sec = ?, focus_count_in_cycle = ?`,
  params: [
    timer.phase,
    timer.status,
    timer.status === 'idle' ? null : timer.startedAt,
    timer.status === 'idle' ? null : timer.plannedMinutes,
    timer.status === 'running' ? timer.endsAt : null,
    timer.status === 'paused' ? timer.remainingSec : 0,
    timer.focusCountInCycle,
  ],
});

const planStep = async (context: ServiceContext, command?: TimerCommand) => {
  const {timer, session} = stepTimer(
    await readTimer(context),
    await readTimerSettings(context),
    context.now(),
    command,
  );
  return [
    timerUpdate(timer),
    ...(session ? [sessionInsert({...session, id: context.newId()})] : []),
  ];
};

export const commandTimer = (context: ServiceContext, input: TimerCommand) =>
  write(context, {
    schema: timerCommandSchema,
    input,
    plan: command => planStep(context, command),
  });

/**
 * Records the running phase if its time is up, or moves its end if the clock was put
 * back. Safe to call early or twice.
 */
export const completeDuePhase = (context: ServiceContext) =>
  write(context, {
    isAllowedReadOnly: true,
    plan: () => planStep(context),
  });
