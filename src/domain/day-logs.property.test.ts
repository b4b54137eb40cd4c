import fc from 'fast-check';

import { DAY_LOG_FIELD_NAMES, EMPTY_DAY_LOG_FIELDS, mergeDayLog } from './day-logs';
import { FLOWS } from './models';

const date = '2027-01-11';
const parameters = { numRuns: 500 };

// The set is small so that edits with equal timestamps are frequent.
const timestamps = ['08', '09', '10', '11'].map((hour) => `${date}T${hour}:00:00.000Z`);
const answer = fc.integer({ min: 1, max: 5 });

const watchFields = fc.oneof(
  fc.record({ energy: answer, mood: answer, sleepFelt: answer }),
  fc.constant({ anomaly: true }),
);

const phoneFields = fc.oneof(
  fc.record(
    {
      flow: fc.constantFrom(...FLOWS),
      symptoms: fc.subarray(['Cramps', 'Headache']),
      mood: fc.option(answer),
      energy: fc.option(answer),
      sleepFelt: fc.option(answer),
      notes: fc.string({ maxLength: 3 }),
      anomaly: fc.boolean(),
    },
    { requiredKeys: [] },
  ),
  // A deletion.
  fc.constant(EMPTY_DAY_LOG_FIELDS),
);

const createEditArbitrary = (source, fields) =>
  fc.record({
    date: fc.constant(date),
    source: fc.constant(source),
    updatedAt: fc.constantFrom(...timestamps),
    fields,
  });

const editList = fc.array(
  fc.oneof(createEditArbitrary('watch', watchFields), createEditArbitrary('phone', phoneFields)),
  { minLength: 1, maxLength: 8 },
);

/** Every edit at least once, in any order. */
const createDeliveryArbitrary = (edits) =>
  fc.array(fc.constantFrom(...edits)).chain((repeatedEdits) => {
    const deliveries = [...edits, ...repeatedEdits];
    return fc.shuffledSubarray(deliveries, { minLength: deliveries.length });
  });

const mergeEdits = (edits) => edits.reduce(mergeDayLog, undefined);

describe('mergeDayLog', () => {
  it('gives the same log for any order and repetition of phone and watch edits', () => {
    const editsAndDeliveries = editList.chain((edits) =>
      fc.tuple(fc.constant(edits), createDeliveryArbitrary(edits)),
    );
    fc.assert(
      fc.property(editsAndDeliveries, ([edits, deliveries]) => {
        expect(mergeEdits(deliveries)).toEqual(mergeEdits(edits));
      }),
      parameters,
    );
  });

  it('takes each field from one of the latest edits that set it', () => {
    fc.assert(
      fc.property(editList, fc.constantFrom(...DAY_LOG_FIELD_NAMES), (edits, name) => {
        const fieldEdits = edits.filter((edit) => name in edit.fields);
        fc.pre(fieldEdits.length > 0);
        const latestValues = fieldEdits
          .filter((edit) => fieldEdits.every((other) => edit.updatedAt >= other.updatedAt))
          .map((edit) => edit.fields[name]);
        expect(latestValues).toContainEqual(mergeEdits(edits)[name]);
      }),
      parameters,
    );
  });
});
