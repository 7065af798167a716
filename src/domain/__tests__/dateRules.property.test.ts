import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import { DEFAULT_DETAILS } from '../../../dev/testing/cuttings';
import { setTimeZone } from '../../../dev/testing/setTimeZone';
import { applyToAggregate, createEmptyAggregate, type CuttingAggregate } from '../aggregate';
import {
  addCalendarDays,
  countDaysBetween,
  getDayNumber,
  toCalendarDate,
  toInstant,
  toTimeOfDay,
} from '../calendar';
import { createCutting } from '../cuttingActions';
import { createReminder } from '../defaultReminders';
import { createEvent } from '../events';
import { MAX_PENDING_COUNT, planNotifications } from '../notificationPlan';
import { getNextDue, recomputeDueDate } from '../reminderSchedule';
import { getTasks } from '../tasks';
import type { ActionContext } from '../versioning';

fc.configureGlobal({ seed: 20270301, numRuns: 150 });

/** Includes transitions at midnight (Santiago), of 30 minutes (Lord Howe), and extreme offsets. */
const TIME_ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const TRANSITION_DATES = [
  ...['2027-03-14', '2027-03-28', '2027-04-04', '2027-09-05', '2027-10-03', '2027-10-31'],
  ...['2027-11-07', '2027-12-31', '2028-02-29'],
];

const instantArbitrary = fc.oneof(
  fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2036, 0) }),
  fc
    .tuple(
      fc.constantFrom(...TRANSITION_DATES),
      fc.integer({ min: -millisecondsInDay, max: millisecondsInDay }),
    )
    .map(([date, offsetMs]) => Date.parse(date) + offsetMs),
);
const toUtcDate = (instant: number) => new Date(instant).toISOString().slice(0, 10);
const dateArbitrary = instantArbitrary.map(toUtcDate);
const timeArbitrary = fc.oneof(
  fc.integer({ min: 0, max: 1439 }).map(minute => new Date(minute * 60_000).toJSON().slice(11, 16)),
  fc.constantFrom('00:00', '00:30', '02:15', '02:30', '23:59'),
);
const scheduleArbitrary = fc.record({
  intervalDays: fc.integer({ min: 1, max: 60 }),
  timeOfDay: timeArbitrary,
});
type Schedule = { intervalDays: number; timeOfDay: string };

function createContext(now: number): ActionContext {
  let idCount = 0;
  return { now, deviceId: 'device', createId: () => `id-${++idCount}` };
}

function createAggregate(schedules: readonly Schedule[], now: number): CuttingAggregate {
  const context = createContext(now);
  const details = { ...DEFAULT_DETAILS, startDate: toCalendarDate(now) };
  const id = 'cutting';
  const { cuttings } = createCutting(
    { id, details, sourceCuttingId: null, reminderTime: null },
    context,
  );
  const reminders = schedules.map(schedule =>
    createReminder({ ...schedule, kind: 'water_change', title: '', cuttingId: id }, context),
  );
  return applyToAggregate(createEmptyAggregate(id), { cuttings, reminders }) as CuttingAggregate;
}

describe.each(TIME_ZONES)('in %s', timeZone => {
  const dateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });
  beforeEach(() => setTimeZone(timeZone));

  it('converts an instant to the date that Intl reports', () => {
    fc.assert(
      fc.property(instantArbitrary, instant => {
        expect(toCalendarDate(instant)).toBe(dateFormat.format(instant));
      }),
    );
  });

  it('adds days as UTC arithmetic does, and counts them back', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: -400, max: 400 }), (date, dayCount) => {
        const endDate = addCalendarDays(date, dayCount);
        expect(endDate).toBe(toUtcDate(Date.parse(date) + dayCount * millisecondsInDay));
        expect(countDaysBetween(date, endDate) - dayCount).toBe(0);
      }),
    );
  });

  it('keeps a time of day, or moves a skipped one forward by at most an hour', () => {
    fc.assert(
      fc.property(dateArbitrary, timeArbitrary, (date, timeOfDay) => {
        const instant = toInstant(date, timeOfDay);
        const shiftMs =
          Date.parse(`${toCalendarDate(instant)}T${toTimeOfDay(instant)}Z`) -
          Date.parse(`${date}T${timeOfDay}Z`);
        const getOffset = (time: number) => new Date(time).getTimezoneOffset();
        const isAfterGap = getOffset(instant - millisecondsInHour) > getOffset(instant);
        expect(shiftMs).toBeGreaterThanOrEqual(0);
        expect(shiftMs).toBeLessThanOrEqual(isAfterGap ? millisecondsInHour : 0);
      }),
    );
  });

  it('increases the day number by one exactly at the start of the next day', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.nat(400), (date, age) => {
        const startDate = addCalendarDays(date, -age);
        const midnight = toInstant(addCalendarDays(date, 1));
        expect(getDayNumber(startDate, toCalendarDate(midnight - 1))).toBe(age + 1);
        expect(getDayNumber(startDate, toCalendarDate(midnight))).toBe(age + 2);
      }),
    );
  });

  it('makes a completed reminder due one interval of calendar days later', () => {
    fc.assert(
      fc.property(instantArbitrary, scheduleArbitrary, (now, schedule) => {
        const context = createContext(now);
        const fields = { ...schedule, kind: 'water_change', title: '', cuttingId: 'id' } as const;
        const reminder = createReminder(fields, createContext(Date.UTC(2020, 0)));
        const event = createEvent(
          { cuttingId: 'id', type: 'water_change', reminderId: reminder.id },
          context,
        );

        const nextDue = getNextDue(recomputeDueDate(reminder, [event]));

        expect(nextDue).toBeGreaterThan(now);
        expect(countDaysBetween(dateFormat.format(now), dateFormat.format(nextDue))).toBe(
          schedule.intervalDays,
        );
      }),
    );
  });

  it('plans at most 50 distinct future notifications, and skips no earlier task', () => {
    const schedulesArbitrary = fc.array(scheduleArbitrary, { maxLength: 70, size: 'max' });
    fc.assert(
      fc.property(instantArbitrary, schedulesArbitrary, fc.nat(10), (now, schedules, age) => {
        const tasks = getTasks([createAggregate(schedules, now - age * millisecondsInDay)], null);

        const plan = planNotifications(tasks, now, '09:00');

        const instants = plan.map(({ at }) => at);
        const horizon = plan.length < MAX_PENDING_COUNT ? Infinity : Math.max(...instants);
        const dueInstants = tasks.map(task => getNextDue(task.reminder));
        expect(plan.length).toBeLessThanOrEqual(MAX_PENDING_COUNT);
        expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length);
        expect(Math.min(...instants)).toBeGreaterThan(now);
        expect(instants).toEqual(
          expect.arrayContaining(dueInstants.filter(at => at > now && at < horizon)),
        );
      }),
      { numRuns: 25 },
    );
  });
});
