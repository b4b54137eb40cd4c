import { z } from 'zod';

import templates from '@assets/action-templates.json';

import { ACTION_CATEGORIES, PHASES } from './models';

const templateSchema = z.strictObject({
  id: z.string().regex(/^[a-z]+(-[a-z]+)+$/),
  category: z.enum(ACTION_CATEGORIES),
  phases: z.array(z.enum(PHASES)).min(1),
  quietOnly: z.boolean(),
  title: z.string().min(1),
  body: z.string().min(1),
});

const getText = ({ title, body }) => `${title}. ${body}`;
const findIds = (predicate) => templates.filter(predicate).map(({ id }) => id);
const findDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);
const countSentences = (text) => text.split(/(?<=[.?!])\s+/).length;

describe('action templates', () => {
  it('contains exactly 307 templates', () => {
    expect(templates).toHaveLength(307);
  });

  it('matches the ActionTemplate schema', () => {
    expect(z.array(templateSchema).safeParse(templates).error).toBeUndefined();
  });

  it('prefixes each id with its category', () => {
    expect(findIds(({ id, category }) => !id.startsWith(`${category}-`))).toEqual([]);
  });

  it.each(['id', 'title', 'body'])('has no duplicate %s', (field) => {
    expect(findDuplicates(templates.map((template) => template[field].toLowerCase()))).toEqual([]);
  });

  it('lists a phase at most once per template', () => {
    expect(findIds(({ phases }) => findDuplicates(phases).length > 0)).toEqual([]);
  });

  describe.each(PHASES)('in the %s phase', (phase) => {
    it.each(ACTION_CATEGORIES)('has at least 14 %s templates outside Quiet Mode', (category) => {
      const matchingIds = findIds(
        (template) =>
          template.category === category && template.phases.includes(phase) && !template.quietOnly,
      );
      expect(matchingIds.length).toBeGreaterThanOrEqual(14);
    });
  });
});

describe('template text', () => {
  it('limits each title to 40 characters', () => {
    expect(findIds(({ title }) => title.length > 40)).toEqual([]);
  });

  it('starts each title with an uppercase letter', () => {
    expect(findIds(({ title }) => !/^[A-Z]/.test(title))).toEqual([]);
  });

  it('ends no title with a full stop', () => {
    expect(findIds(({ title }) => title.endsWith('.'))).toEqual([]);
  });

  it('ends each body with a full stop', () => {
    expect(findIds(({ body }) => !body.endsWith('.'))).toEqual([]);
  });

  it('limits each body to two sentences', () => {
    expect(findIds(({ body }) => countSentences(body) > 2)).toEqual([]);
  });

  it('contains no em dash', () => {
    expect(findIds((template) => getText(template).includes('—'))).toEqual([]);
  });

  it.each([
    ['supplements or doses', /\b(supplements?|doses?|dosage|capsules?|\d+ ?(mg|mcg|iu))\b/i],
    ['fasting', /\b(fasting|fasted|detox\w*|cleanse|skip (a meal|breakfast|lunch|dinner))\b/i],
    ['weight loss', /\b(weight[- ]loss|lose weight|calories?|diet(ing)?|slimming|burns? fat)\b/i],
    ['medical effects', /\b(cures?|heals?|treatments?|relieves?|diagnos\w+|\w*inflammat\w+)\b/i],
    ['hormones', /\b(hormon\w+|o?estrogen|progesterone|testosterone|cortisol)\b/i],
    ['reduced ability', /\b(less (able|capable|productive|sharp)|brain fog|irrational)\b/i],
  ])('does not mention %s', (_topic, pattern) => {
    expect(findIds((template) => pattern.test(getText(template)))).toEqual([]);
  });
});

describe('quietOnly templates', () => {
  it('has at least 30 templates', () => {
    expect(findIds(({ quietOnly }) => quietOnly).length).toBeGreaterThanOrEqual(30);
  });

  it('uses only the recovery category', () => {
    expect(findIds(({ quietOnly, category }) => quietOnly && category !== 'recovery')).toEqual([]);
  });

  it('lists all four phases', () => {
    expect(findIds(({ quietOnly, phases }) => quietOnly && phases.length < PHASES.length)).toEqual(
      [],
    );
  });
});

describe('templates that name a seed', () => {
  it.each([
    ['flax', /flax|linseed/i, ['menstrual', 'follicular']],
    ['pumpkin', /pumpkin/i, ['menstrual', 'follicular']],
    ['sesame', /sesame|tahini/i, ['ovulatory', 'luteal']],
    ['sunflower', /sunflower/i, ['ovulatory', 'luteal']],
  ])('lists only the matching phases for %s', (_seed, pattern, seedPhases) => {
    const mismatchedIds = findIds(
      (template) =>
        pattern.test(getText(template)) &&
        template.phases.some((phase) => !seedPhases.includes(phase)),
    );
    expect(mismatchedIds).toEqual([]);
  });
});

describe('breathing templates', () => {
  const hasBreathingPrefix = ({ id }) => id.startsWith('recovery-breathing-');

  it('has 3 to 5 templates', () => {
    const templateCount = findIds(hasBreathingPrefix).length;
    expect(templateCount).toBeGreaterThanOrEqual(3);
    expect(templateCount).toBeLessThanOrEqual(5);
  });

  it('includes a quietOnly template', () => {
    expect(templates.filter(hasBreathingPrefix).some(({ quietOnly }) => quietOnly)).toBe(true);
  });

  it('uses the id prefix for exactly the templates that name the 4-7-8 guide', () => {
    expect(findIds(hasBreathingPrefix)).toEqual(
      findIds((template) => getText(template).includes('4-7-8')),
    );
  });
});
