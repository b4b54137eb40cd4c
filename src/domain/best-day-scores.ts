import { sumSimple } from 'simple-statistics';

import { addDays, countDaysBetween, listDates, type DateRange, type IsoDate } from './dates';
import { describeDays, FORECAST_DAYS, type DaySummary } from './day-summary';
import { PHASES, type Confidence, type Dimension, type Phase } from './models';
import {
  estimateCycleLength,
  MAX_HIGH_CONFIDENCE_MARGIN_DAYS,
  type Prediction,
} from './prediction';
import { computeScore, PHASE_PRIORS, type ScoreAdjustments } from './scores';
import { listTimelineDays, PROJECTION_DAYS, type CyclePosition } from './timeline';
import type { TrackerData } from './tracker-data';

// Applies when there are too few cycles for a range.
const DEFAULT_MARGIN_DAYS = 4;
const MAX_MEDIUM_CONFIDENCE_MARGIN_DAYS = 5;

export interface AveragedDay {
  date: IsoDate;
  /** The phase that the calendar shows. */
  phase: Phase;
  /** The share (0-1) of the prediction range in which `date` has `phase`. */
  phaseShare: number;
  /** The mean over the prediction range, not rounded. */
  score: number;
  /** How many days earlier or later the phases around `date` may come. */
  marginDays: number;
  confidence: Confidence;
  /** Null after the seven-day forecast, where the phase prior alone applies. */
  adjustments: ScoreAdjustments | null;
  isQuietMode: boolean;
}

/** The projection from the latest logged start. Index 0 is that start. */
interface Projection {
  positions: (CyclePosition | null)[];
  prediction: Prediction;
  /** The margin of one predicted start. */
  cycleMargin: number;
  /** The part of that margin in which a start is no longer possible, since it is today or past. */
  elapsedMargin: number;
}

function createProjection(
  data: TrackerData,
  prediction: Prediction,
  startDate: IsoDate,
): Projection {
  const { profile, history, currentDate } = data;
  const { marginDays } = estimateCycleLength(profile, history, history.cycles.length - 1);
  const cycleMargin = marginDays ?? DEFAULT_MARGIN_DAYS;
  const maxDaysEarly = Math.max(0, countDaysBetween(currentDate, prediction.date) - 1);
  const days = listTimelineDays(data, {
    startDate,
    endDate: addDays(currentDate, PROJECTION_DAYS),
  });
  return {
    positions: days.map((day) => day.position),
    prediction,
    cycleMargin,
    elapsedMargin: isStartKnown(prediction) ? 0 : Math.max(0, cycleMargin - maxDaysEarly),
  };
}

function isStartKnown(prediction: Prediction): boolean {
  return prediction.isExpected && prediction.status !== 'late';
}

/** The errors of successive cycles are independent, so n predicted starts have √n margins. */
function getMargin(projection: Projection, position: CyclePosition, index: number): number {
  const { positions, prediction, cycleMargin } = projection;
  const daysAfterNextStart = index - (positions[0]?.span.dayCount ?? 0);
  const passedStartCount = position.span.isProjected
    ? Math.floor(daysAfterNextStart / prediction.lengthDays) + 1
    : 0;
  // A period depends on its own start, and the other phases count back from the next one.
  const startCount = passedStartCount + (position.phase === 'menstrual' ? 0 : 1);
  // The calendar does not move this cycle's ovulation to match an expected start.
  const dependsOnOvulation = passedStartCount === 0 && position.phase !== 'luteal';
  const knownStartCount = isStartKnown(prediction) && !dependsOnOvulation ? 1 : 0;
  return cycleMargin * Math.sqrt(startCount - knownStartCount);
}

/** Counts the phases that the day at `index` has as the predicted starts shift by `marginDays`. */
function countPhases(
  { positions, elapsedMargin }: Projection,
  index: number,
  marginDays: number,
): Record<Phase, number> {
  // The logged period does not shift, so a day after it cannot fall into it.
  const minIndex = Math.min(index, positions[0]?.span.periodLength ?? 0);
  const lastIndex = index + Math.max(0, marginDays - elapsedMargin);
  const counts = { menstrual: 0, follicular: 0, ovulatory: 0, luteal: 0 };
  for (let shiftedIndex = index - marginDays; shiftedIndex <= lastIndex; shiftedIndex += 1) {
    const position = positions[Math.max(minIndex, shiftedIndex)];
    if (position) counts[position.phase] += 1;
  }
  return counts;
}

function getPhaseScore(phase: Phase, dimension: Dimension, day: DaySummary | undefined): number {
  if (!day?.score) return PHASE_PRIORS[phase][dimension];
  const { adjustments, confidence } = day.score;
  return computeScore(phase, adjustments, { isQuietMode: day.isQuietMode, confidence })[dimension];
}

function getConfidence(prediction: Prediction, margin: number): Confidence {
  if (margin > MAX_MEDIUM_CONFIDENCE_MARGIN_DAYS || prediction.confidence === 'low') return 'low';
  return margin > MAX_HIGH_CONFIDENCE_MARGIN_DAYS ? 'medium' : prediction.confidence;
}

/** The days of `range` that have a phase. `range` must not start before `data.currentDate`. */
export function listAveragedDays(
  data: TrackerData,
  prediction: Prediction,
  dimension: Dimension,
  range: DateRange,
): AveragedDay[] {
  const { history, currentDate } = data;
  const latestStart = history.cycles.at(-1)?.startDate ?? currentDate;
  const projection = createProjection(data, prediction, latestStart);
  const currentIndex = countDaysBetween(latestStart, currentDate);
  const firstIndex = countDaysBetween(latestStart, range.startDate);
  const forecastDays = describeDays(data, {
    startDate: currentDate,
    endDate: addDays(currentDate, FORECAST_DAYS - 1),
  });

  return listDates(range).flatMap((date, offset) => {
    const index = firstIndex + offset;
    const position = projection.positions[index];
    if (!position) return [];

    const forecastDay = forecastDays[index - currentIndex];
    const margin = getMargin(projection, position, index);
    const marginDays = Math.round(margin);
    const counts = countPhases(projection, index, marginDays);
    const totalCount = sumSimple(Object.values(counts));
    const totalScore = sumSimple(
      PHASES.map((phase) => counts[phase] * getPhaseScore(phase, dimension, forecastDay)),
    );
    return {
      date,
      phase: position.phase,
      phaseShare: counts[position.phase] / totalCount,
      score: totalScore / totalCount,
      marginDays,
      confidence: getConfidence(prediction, margin),
      adjustments: forecastDay?.score?.adjustments ?? null,
      isQuietMode: forecastDay?.isQuietMode ?? false,
    };
  });
}
