import { addDays, isInRange, listMonths, toEpochDay, type IsoDate } from './dates';
import { ACTION_CATEGORIES, type ActionLog, type ActionTemplate, type Phase } from './models';
import { listRecords, type MonthlyRecords } from './monthly-records';

const ACTIONS_PER_DAY = 3;
const DISMISSAL_DAYS = 7;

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

/** One pool of candidates per pick. The pools are disjoint, so a dismissal changes one pick. */
function listCandidatePools(
  templates: readonly ActionTemplate[],
  { date, phase, isQuietMode }: ActionContext,
): ActionTemplate[][] {
  const epochDay = toEpochDay(date);
  // Even and odd days draw from different halves, so no template appears on consecutive days.
  const candidates = templates.filter(
    (template, index) => index % 2 === epochDay % 2 && template.phases.includes(phase),
  );

  if (isQuietMode) {
    const recoveryTemplates = candidates.filter((template) => template.category === 'recovery');
    return Array.from({ length: ACTIONS_PER_DAY }, (_, poolIndex) =>
      recoveryTemplates.filter((_template, index) => index % ACTIONS_PER_DAY === poolIndex),
    );
  }
  // The omitted category moves one step further every 4 days. A fixed 4-day rotation would omit
  // each category on one parity only, and hide more of that half's templates.
  const omittedIndex = (epochDay + Math.floor(epochDay / 4)) % ACTION_CATEGORIES.length;
  return ACTION_CATEGORIES.filter((_, index) => index !== omittedIndex).map((category) =>
    candidates.filter((template) => template.category === category && !template.quietOnly),
  );
}

/** Steps through `pool` by date. The squared term varies the order from one cycle to the next. */
function rotatePool(pool: ActionTemplate[], date: IsoDate): ActionTemplate[] {
  const epochDay = toEpochDay(date);
  const offset = (Math.floor(epochDay / 2) + Math.floor(epochDay / 30) ** 2) % pool.length;
  return [...pool.slice(offset), ...pool.slice(0, offset)];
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
  const picks = listCandidatePools(templates, context).flatMap(
    (pool) => rotatePool(pool, date).find((template) => !dismissedIds.has(template.id)) ?? [],
  );
  const dismissed = templates.filter((template) => statusesToday.get(template.id) === 'dismissed');
  return { picks: picks.map(toAction), dismissed: dismissed.map(toAction) };
}
