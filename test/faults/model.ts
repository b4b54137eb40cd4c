/** What the app must hold, written from the rules. It shares no code with `src`. */

export const MS_PER_DAY = 86_400_000;
export const EMPTY_FIELDS = { energy: null, mood: null, notes: '' };

export type Fields = Partial<{ energy: number | null; mood: number | null; notes: string }>;

export interface Model {
  /** When the disclaimer was accepted, or null without a profile. */
  startedAtMs: number | null;
  isSyncEnabled: boolean;
  periodStarts: string[];
  /** The latest edit of each field, by date and field name. */
  days: Record<string, Record<string, { value: unknown; timeMs: number }>>;
  hrvByDate: Record<string, number>;
}

/** The part of the model that can be read back from storage. */
export type Observation = Omit<Model, 'days'> & { days: Record<string, Fields> };

/** One atomic change. It mutates `model`. */
export type Effect = (model: Model) => void;

export function createEmptyModel(): Model {
  return { startedAtMs: null, isSyncEnabled: false, periodStarts: [], days: {}, hrvByDate: {} };
}

export function shiftDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

const dateFormats = new Map<string, Intl.DateTimeFormat>();

export function getLocalDate(timeMs: number, timeZone: string): string {
  const format = dateFormats.get(timeZone) ?? new Intl.DateTimeFormat('sv', { timeZone });
  dateFormats.set(timeZone, format);
  return format.format(timeMs);
}

export function omitEmptyValues(entries: [string, unknown][]): Fields {
  return Object.fromEntries(entries.filter(([, value]) => value !== null && value !== ''));
}

function getDayFields(model: Model, date: string): Fields {
  const edits = Object.entries(model.days[date] ?? {});
  return omitEmptyValues(edits.map(([name, { value }]) => [name, value]));
}

export function isDayEmpty(model: Model, date: string): boolean {
  return Object.keys(getDayFields(model, date)).length === 0;
}

export function observeModel(model: Model): Observation {
  const dates = Object.keys(model.days).filter((date) => !isDayEmpty(model, date));
  const days = Object.fromEntries(dates.map((date) => [date, getDayFields(model, date)]));
  return { ...model, days };
}

/** The later timestamp wins, field by field. */
export function applyEdit(model: Model, date: string, fields: Fields, timeMs: number): void {
  const day = (model.days[date] ??= {});
  for (const [name, value] of Object.entries(fields)) {
    if (timeMs > (day[name]?.timeMs ?? -Infinity)) day[name] = { value, timeMs };
  }
}

/** An edit on the phone always wins, also after the clock has moved backwards. */
export function applyPhoneEdit(model: Model, date: string, fields: Fields, nowMs: number): void {
  const laterTimes = Object.values(model.days[date] ?? {}).map(({ timeMs }) => timeMs + 1);
  applyEdit(model, date, fields, Math.max(nowMs, ...laterTimes));
}

export function isSamePeriod(firstDate: string, secondDate: string): boolean {
  return Math.abs(Date.parse(firstDate) - Date.parse(secondDate)) <= 4 * MS_PER_DAY;
}

export function addPeriodStart(model: Model, date: string): void {
  const otherStarts = model.periodStarts.filter((start) => !isSamePeriod(start, date));
  model.periodStarts = [...otherStarts, date].sort();
}

/** `readings` holds at most one reading per local date. */
export function applySync(
  model: Model,
  readings: readonly { startMs: number; valueMs: number }[],
  clock: { timeMs: number; timeZone: string },
): void {
  if (model.startedAtMs === null || !model.isSyncEnabled) return;
  const currentDate = getLocalDate(clock.timeMs, clock.timeZone);
  for (const { startMs, valueMs } of readings) {
    const date = getLocalDate(startMs, clock.timeZone);
    if (date <= currentDate && date > shiftDate(currentDate, -30)) model.hrvByDate[date] = valueMs;
  }
}

export function applyEffects(model: Model, effects: readonly Effect[]): Model {
  const copy: Model = JSON.parse(JSON.stringify(model));
  for (const effect of effects) effect(copy);
  return copy;
}
