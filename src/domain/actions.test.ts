import fc from 'fast-check';

import bundledTemplates from '@assets/action-templates.json';
import { CURRENT_DATE } from '@test/builders';

import { getActionLogId, isBreathingAction, PHASE_SEEDS, pickDailyActions } from './actions';
import { addDays, listDates } from './dates';
import { ACTION_CATEGORIES, PHASES } from './models';
import { partitionByMonth } from './monthly-records';
import { getPhase } from './phases';

const buildTemplate = (id, overrides = {}) => ({
  id,
  category: 'recovery',
  phases: ['luteal'],
  quietOnly: false,
  title: id,
  body: id,
  ...overrides,
});
const buildLog = (templateId, status, date = CURRENT_DATE) => ({
  id: getActionLogId(date, templateId),
  date,
  templateId,
  status,
});
const listDatesFromToday = (dayCount) =>
  listDates({ startDate: CURRENT_DATE, endDate: addDays(CURRENT_DATE, dayCount - 1) });

function pickActions(templates, { logs = [], ...context } = {}) {
  return pickDailyActions(templates, partitionByMonth(logs), {
    date: CURRENT_DATE,
    phase: 'luteal',
    isQuietMode: false,
    ...context,
  });
}
const pickTemplates = (templates, options) =>
  pickActions(templates, options).picks.map((pick) => pick.template);
const pickIds = (templates, options) => pickTemplates(templates, options).map(({ id }) => id);

describe('candidates', () => {
  it('omits a template of another phase', () => {
    expect(pickIds([buildTemplate('rest')], { phase: 'menstrual', isQuietMode: true })).toEqual([]);
  });

  it('omits a quietOnly template outside Quiet Mode', () => {
    const templates = [buildTemplate('rest', { quietOnly: true })];
    expect(listDatesFromToday(4).flatMap((date) => pickIds(templates, { date }))).toEqual([]);
  });

  it('offers only recovery and quietOnly templates in Quiet Mode', () => {
    const templates = [
      buildTemplate('plan', { category: 'work' }),
      buildTemplate('rest', { quietOnly: true }),
    ];
    expect(pickIds(templates, { isQuietMode: true })).toEqual(['rest']);
  });

  it.each([
    ['2027-01-03', []],
    ['2027-01-04', ['rest']],
  ])('on %s picks %j after a dismissal on 2026-12-27', (date, expected) => {
    const logs = [buildLog('rest', 'dismissed', '2026-12-27')];
    expect(pickIds([buildTemplate('rest')], { date, logs, isQuietMode: true })).toEqual(expected);
  });
});

describe.each([false, true])('action logs with isQuietMode %s', (isQuietMode) => {
  const [firstId, secondId, thirdId] = pickIds(bundledTemplates, { isQuietMode });
  const pickAfter = (log) => pickActions(bundledTemplates, { isQuietMode, logs: [log] });

  it('replaces only the dismissed pick', () => {
    const { picks } = pickAfter(buildLog(secondId, 'dismissed'));
    expect(picks.map((pick) => pick.template.id)).toEqual([
      firstId,
      expect.not.stringMatching(`^${secondId}$`),
      thirdId,
    ]);
  });

  it("lists today's dismissal for undo", () => {
    expect(pickAfter(buildLog(secondId, 'dismissed')).dismissed).toMatchObject([
      { template: { id: secondId } },
    ]);
  });

  it("does not list yesterday's dismissal", () => {
    expect(pickAfter(buildLog(secondId, 'dismissed', '2027-01-10')).dismissed).toEqual([]);
  });

  it('changes no pick when one is done', () => {
    expect(pickAfter(buildLog(secondId, 'done')).picks).toMatchObject([
      { template: { id: firstId }, status: null },
      { template: { id: secondId }, status: 'done' },
      { template: { id: thirdId }, status: null },
    ]);
  });
});

describe.each(PHASES)('bundled templates in the %s phase', (phase) => {
  const listCategories = (date, isQuietMode = false) =>
    pickTemplates(bundledTemplates, { date, phase, isQuietMode }).map(({ category }) => category);

  /** The picks that remain each day of 3 weeks after dismissing all three `roundCount` times. */
  function simulateDismissals(isQuietMode, roundCount) {
    const logs = [];
    return listDatesFromToday(21).map((date) => {
      const getIds = () => pickIds(bundledTemplates, { date, phase, isQuietMode, logs });
      for (let round = 0; round < roundCount; round += 1) {
        logs.push(...getIds().map((id) => buildLog(id, 'dismissed', date)));
      }
      return getIds();
    });
  }

  it('picks three different categories', () => {
    for (const date of listDatesFromToday(56)) expect(new Set(listCategories(date)).size).toBe(3);
  });

  it('covers all four categories in any two consecutive days', () => {
    for (const date of listDatesFromToday(56)) {
      expect(new Set([...listCategories(date), ...listCategories(addDays(date, 1))])).toEqual(
        new Set(ACTION_CATEGORIES),
      );
    }
  });

  it('picks three recovery actions in Quiet Mode', () => {
    for (const date of listDatesFromToday(8)) {
      expect(listCategories(date, true)).toEqual(['recovery', 'recovery', 'recovery']);
    }
  });

  describe.each([false, true])('with isQuietMode %s', (isQuietMode) => {
    it('keeps three picks after 6 dismissals a day', () => {
      expect(simulateDismissals(isQuietMode, 2).map((ids) => new Set(ids).size)).toEqual(
        Array(21).fill(3),
      );
    });

    it('repeats no replacement on the next day', () => {
      const days = simulateDismissals(isQuietMode, 1);
      expect(
        days.slice(1).flatMap((ids, index) => ids.filter((id) => days[index].includes(id))),
      ).toEqual([]);
    });
  });
});

describe('variety of the bundled templates', () => {
  it('repeats none within 8 days, whatever the phase and Quiet Mode', () => {
    const contexts = fc.record({ phase: fc.constantFrom(...PHASES), isQuietMode: fc.boolean() });
    fc.assert(
      fc.property(
        fc.nat(1000),
        fc.array(contexts, { minLength: 8, maxLength: 8 }),
        (offset, days) => {
          const ids = days.flatMap((context, index) =>
            pickIds(bundledTemplates, { ...context, date: addDays(CURRENT_DATE, offset + index) }),
          );
          expect(new Set(ids).size).toBe(24);
        },
      ),
    );
  });

  it('shows at least 210 templates in six months of 28-day cycles', () => {
    const ids = listDatesFromToday(182).flatMap((date, index) => {
      const phase = getPhase((index % 28) + 1, { cycleLength: 28, periodLength: 5 });
      return pickIds(bundledTemplates, { date, phase });
    });
    expect(new Set(ids).size).toBeGreaterThanOrEqual(210);
  });
});

describe('PHASE_SEEDS', () => {
  it.each([
    ['menstrual', ['flax', 'pumpkin']],
    ['follicular', ['flax', 'pumpkin']],
    ['ovulatory', ['sesame', 'sunflower']],
    ['luteal', ['sesame', 'sunflower']],
  ])('pairs the %s phase with %j', (phase, expected) => {
    expect(PHASE_SEEDS[phase]).toEqual(expected);
  });
});

describe('isBreathingAction', () => {
  it.each([
    ['recovery-breathing-evening', true],
    ['recovery-nap', false],
  ])('reports %s as %s', (id, expected) => {
    expect(isBreathingAction(buildTemplate(id))).toBe(expected);
  });
});
