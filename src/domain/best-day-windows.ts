import type { AveragedDay } from './best-day-scores';
import { toEpochDay } from './dates';
import type { Phase } from './models';

const MAX_WINDOW_DAYS = 5;
// A day joins a window when it scores at most this many points under the window's best day.
const WINDOW_TOLERANCE = 3;
// A further window is offered when it scores at most this many points under the first.
const ALTERNATIVE_TOLERANCE = 10;

export interface DayWindow {
  /** Consecutive dates, ascending. */
  days: AveragedDay[];
  bestDay: AveragedDay;
}

type DaysByEpochDay = Map<number, AveragedDay>;

function indexByEpochDay(days: AveragedDay[]): DaysByEpochDay {
  return new Map(days.map((day) => [toEpochDay(day.date), day]));
}

/** Adds the higher-scoring adjacent day until none is within the tolerance. */
function growWindow(bestDay: AveragedDay, availableDays: DaysByEpochDay): DayWindow {
  const days = [bestDay];
  let firstEpochDay = toEpochDay(bestDay.date);
  while (days.length < MAX_WINDOW_DAYS) {
    const previous = availableDays.get(firstEpochDay - 1);
    const next = availableDays.get(firstEpochDay + days.length);
    const day = (previous?.score ?? -1) > (next?.score ?? -1) ? previous : next;
    if (!day || day.score < bestDay.score - WINDOW_TOLERANCE) break;

    if (day === next) {
      days.push(day);
    } else {
      days.unshift(day);
      firstEpochDay -= 1;
    }
  }
  return { days, bestDay };
}

/** Of several adjacent days with an equal score, only the first is a local maximum. */
function listLocalMaxima(days: DaysByEpochDay): AveragedDay[] {
  return [...days]
    .filter(
      ([epochDay, { score }]) =>
        score > (days.get(epochDay - 1)?.score ?? -1) &&
        score >= (days.get(epochDay + 1)?.score ?? -1),
    )
    .map(([, day]) => day);
}

/** One window per local maximum, best first. The earlier date wins a tie of rounded scores. */
export function findScoreWindows(days: AveragedDay[], limit: number): DayWindow[] {
  const availableDays = indexByEpochDay(days);
  const maxima = listLocalMaxima(availableDays).sort(
    (first, second) => Math.round(second.score) - Math.round(first.score),
  );
  const minScore = (maxima[0]?.score ?? 0) - ALTERNATIVE_TOLERANCE;

  const windows: DayWindow[] = [];
  for (const bestDay of maxima) {
    if (windows.length === limit || bestDay.score < minScore) break;
    if (!availableDays.has(toEpochDay(bestDay.date))) continue;

    const window = growWindow(bestDay, availableDays);
    windows.push(window);
    // The adjacent days are removed too, so that two windows never touch.
    for (const day of window.days) {
      for (const offset of [-1, 0, 1]) availableDays.delete(toEpochDay(day.date) + offset);
    }
  }
  return windows;
}

/** The window around the day that is most certain to be in `phase`. */
export function findPhaseWindow(days: AveragedDay[], phase: Phase): DayWindow | null {
  const phaseDays = days.filter((day) => day.phase === phase);
  const [bestDay] = [...phaseDays].sort((first, second) => second.phaseShare - first.phaseShare);
  if (!bestDay) return null;

  // A higher score at the phase's edge comes from the adjacent phase, not from `phase`.
  const innerDays = phaseDays.filter((day) => day.score <= bestDay.score + WINDOW_TOLERANCE);
  return growWindow(bestDay, indexByEpochDay(innerDays));
}
