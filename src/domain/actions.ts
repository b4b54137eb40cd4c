import { addDays, isInRange, listMonths, toEpochDay, type IsoDate } from './dates';
import { ACTION_CATEGORIES, type ActionLog, type ActionTemplate, type Phase } from './models';
import { listRecords, type MonthlyRecords } from './monthly-records';

const ACTIONS_PER_DAY = 3;
const DISMISSAL_DAYS = 7;
// A template's index assigns it to one of 8 groups, and each day draws from the next group. So a
// template recurs after 8 days at the earliest, also when the phase or Quiet Mode changes.
const GROUP_COUNT = 8;
// The order in which groups supply replacements, relative to the day's own. Even offsets come
// first, because the previous and the next day draw from the odd ones.
const GROUP_OFFSETS = [0, 4, 2, 6, 3, 5, 1, 7];

export type Seed = 'flax' | 'pumpkin' | 'sesame' | 'sunflower';

export const PHASE_SEEDS: Record<Phase, [Seed, Seed]> = {
  menstrual: ['flax', 'pumpkin'],
  follicular: ['flax', 'pumpkin'],
  ovulatory: ['sesame', 'sunflower'],
  luteal: ['sesame', 'sunflower'],
};

export interface DailyAction {
  template: ActionTemplate;
  status: ActionLog['status'] | null;
}

export interface DailyActions {
  picks: DailyAction[];
  /** The actions dismissed on this date, which can be restored. */
  dismissed: DailyAction[];
}

interface ActionContext {
  date: IsoDate;
  phase: Phase;
  isQuietMode: boolean;
}

export function getActionLogId(date: IsoDate, templateId: string): string {
  return `${date}:${templateId}`;
}

export function isBreathingAction(template: ActionTemplate): boolean {
  return template.id.startsWith('recovery-breathing-');
}

/** Splits `candidates` into one pool per pick. They are disjoint, so a dismissal changes one pick. */
function splitIntoPools(
  candidates: ActionTemplate[],
  { date, isQuietMode }: ActionContext,
): ActionTemplate[][] {
  if (isQuietMode) {
    const recoveryTemplates = candidates.filter((template) => template.category === 'recovery');
    return Array.from({ length: ACTIONS_PER_DAY }, (_, poolIndex) =>
      recoveryTemplates.filter((_template, index) => index % ACTIONS_PER_DAY === poolIndex),
    );
  }
  // The extra step every 7 days keeps a group from always omitting the same category.
  const epochDay = toEpochDay(date);
  const omittedIndex = (epochDay + Math.floor(epochDay / 7)) % ACTION_CATEGORIES.length;
  return ACTION_CATEGORIES.filter((_, index) => index !== omittedIndex).map((category) =>
    candidates.filter((template) => template.category === category && !template.quietOnly),
  );
}

function rotatePool(pool: ActionTemplate[], stepCount: number): ActionTemplate[] {
  const offset = stepCount % pool.length;
  return [...pool.slice(offset), ...pool.slice(0, offset)];
}

/** For each pick, its candidates in order of preference. */
function rankCandidates(
  templates: readonly ActionTemplate[],
  context: ActionContext,
): ActionTemplate[][] {
  const epochDay = toEpochDay(context.date);
  const rotationCount = Math.floor(epochDay / GROUP_COUNT);
  const poolsByGroup = GROUP_OFFSETS.map((offset) => {
    const groupIndex = (epochDay + offset) % GROUP_COUNT;
    const candidates = templates.filter(
      ({ phases }, index) => index % GROUP_COUNT === groupIndex && phases.includes(context.phase),
    );
    return splitIntoPools(candidates, context);
  });
  return Array.from({ length: ACTIONS_PER_DAY }, (_, pickIndex) =>
    poolsByGroup.flatMap((pools) => rotatePool(pools[pickIndex] ?? [], rotationCount)),
  );
}

export function pickDailyActions(
  templates: readonly ActionTemplate[],
  actionLogs: MonthlyRecords<ActionLog>,
  context: ActionContext,
): DailyActions {
  const { date } = context;
  const range = { startDate: addDays(date, -DISMISSAL_DAYS), endDate: date };
  const recentLogs = listRecords(actionLogs, listMonths(range)).filter((log) =>
    isInRange(log.date, range),
  );
  const dismissedIds = new Set(
    recentLogs.filter((log) => log.status === 'dismissed').map((log) => log.templateId),
  );
  const statusesToday = new Map(
    recentLogs.filter((log) => log.date === date).map((log) => [log.templateId, log.status]),
  );

  const toAction = (template: ActionTemplate): DailyAction => ({
    template,
    status: statusesToday.get(template.id) ?? null,
  });
  const picks = rankCandidates(templates, context).flatMap(
    (candidates) => candidates.find((template) => !dismissedIds.has(template.id)) ?? [],
  );
  const dismissed = templates.filter((template) => statusesToday.get(template.id) === 'dismissed');
  return { picks: picks.map(toAction), dismissed: dismissed.map(toAction) };
}
