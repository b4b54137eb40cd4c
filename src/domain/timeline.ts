import {
  findCycleIndex,
  getCycleDay,
  getPeriodLength,
  isCycleSuspended,
  isDatePaused,
  MAX_CYCLE_LENGTH,
} from './cycles';
import { addDays, countDaysBetween, listDates, type DateRange, type IsoDate } from './dates';
import type { CycleHistory, Phase } from './models';
import {
  getPhase,
  isFertileDay,
  listPhaseSegments,
  type PhaseLayout,
  type PhaseSegment,
} from './phases';
import { estimateCycleLength, predictNextPeriod, type Prediction } from './prediction';
import type { TrackerData } from './tracker-data';

export const PROJECTION_DAYS = 120;

/** A logged or projected cycle. It lasts until the next span starts. */
export interface CycleSpan extends PhaseLayout {
  startDate: IsoDate;
  /** Days until the next logged or projected start. Null when there is neither. */
  dayCount: number | null;
  isProjected: boolean;
  /** True when the prediction behind `cycleLength` has low confidence. */
  isUncertain: boolean;
}

export interface CyclePosition {
  span: CycleSpan;
  cycleDay: number;
  phase: Phase;
}

export interface TimelineDay {
  date: IsoDate;
  /** Null before the first start, during a pause, after cycle day 90 and past the projection. */
  position: CyclePosition | null;
  isFertile: boolean;
  isPredictedPeriod: boolean;
}

/** The spans that start on or before `range.endDate`, from the one containing `range.startDate`. */
function listCycleSpans(
  data: TrackerData,
  prediction: Prediction | null,
  range: DateRange,
): CycleSpan[] {
  const { profile, history, currentDate } = data;
  // Only a logged start begins a cycle, so an overdue period is projected to start tomorrow.
  const projectedStart =
    prediction && (prediction.date > currentDate ? prediction.date : addDays(currentDate, 1));
  const isPredictionUncertain = prediction?.confidence === 'low';

  const firstIndex = Math.max(0, findCycleIndex(history, range.startDate));
  const loggedCycles = history.cycles.slice(firstIndex, findCycleIndex(history, range.endDate) + 1);
  const spans = loggedCycles.map((cycle, offset): CycleSpan => {
    const index = firstIndex + offset;
    const estimate = estimateCycleLength(profile, history, index);
    const nextCycle = history.cycles[index + 1];
    const nextStart = nextCycle?.startDate ?? projectedStart;
    return {
      startDate: cycle.startDate,
      dayCount: nextStart ? countDaysBetween(cycle.startDate, nextStart) : null,
      cycleLength: estimate.lengthDays,
      periodLength: getPeriodLength(data, cycle),
      isProjected: false,
      isUncertain: estimate.isIrregular || (!nextCycle && isPredictionUncertain),
    };
  });
  if (!prediction || !projectedStart) return spans;

  const { lengthDays } = prediction;
  for (let start = projectedStart; start <= range.endDate; start = addDays(start, lengthDays)) {
    spans.push({
      startDate: start,
      dayCount: lengthDays,
      cycleLength: lengthDays,
      periodLength: profile.typicalPeriodLen,
      isProjected: true,
      isUncertain: isPredictionUncertain,
    });
  }
  return spans;
}

function getPosition(
  history: CycleHistory,
  span: CycleSpan | undefined,
  date: IsoDate,
): CyclePosition | null {
  if (!span || isCycleSuspended(history, span.startDate, span.cycleLength, date)) return null;
  const cycleDay = getCycleDay(span.startDate, date);
  return cycleDay <= MAX_CYCLE_LENGTH ? { span, cycleDay, phase: getPhase(cycleDay, span) } : null;
}

export function listTimelineDays(data: TrackerData, range: DateRange): TimelineDay[] {
  const { profile, history, currentDate } = data;
  const prediction = predictNextPeriod(profile, history, currentDate);
  const nextStartDate = prediction?.date ?? history.expectedStartDate;
  const spans = listCycleSpans(data, prediction, range);
  const lastProjectedDate = addDays(currentDate, PROJECTION_DAYS);
  let spanIndex = -1;

  return listDates(range).map((date) => {
    while ((spans[spanIndex + 1]?.startDate ?? '9999') <= date) spanIndex += 1;
    const hasPhase = date <= lastProjectedDate && !isDatePaused(history, date);
    const position = hasPhase ? getPosition(history, spans[spanIndex], date) : null;
    const isFuturePeriod = date > currentDate && position?.phase === 'menstrual';
    return {
      date,
      position,
      isFertile: position !== null && isFertileDay(position.cycleDay, position.span),
      isPredictedPeriod: isFuturePeriod || (date >= currentDate && date === nextStartDate),
    };
  });
}

/** The cycle ring's segments: every day of the span that has a phase. */
export function getRingSegments({ span, cycleDay }: CyclePosition): PhaseSegment[] {
  const dayCount = span.dayCount ?? Math.max(span.cycleLength, cycleDay);
  return listPhaseSegments(span, Math.min(dayCount, MAX_CYCLE_LENGTH));
}
