import { createPhoneEdit, EMPTY_DAY_LOG_FIELDS, isDayLogEmpty, mergeDayLog } from './day-logs';

const date = '2027-01-11';
const buildEdit = (source, time, fields) => ({
  date,
  source,
  updatedAt: `${date}T${time}:00.000Z`,
  fields,
});

describe('mergeDayLog', () => {
  const checkIn = buildEdit('watch', '08:00', { energy: 4 });
  const note = buildEdit('phone', '10:00', { notes: 'Long meeting' });

  it('keeps both fields when an earlier check-in arrives after a later note', () => {
    const log = mergeDayLog(mergeDayLog(undefined, note), checkIn);
    expect(log).toMatchObject({ energy: 4, notes: 'Long meeting' });
  });

  it('sets source to the device of the latest edit', () => {
    expect(mergeDayLog(mergeDayLog(undefined, note), checkIn).source).toBe('phone');
  });

  it('ignores a repeated edit', () => {
    const log = mergeDayLog(undefined, checkIn);
    expect(mergeDayLog(log, checkIn)).toEqual(log);
  });

  it('ignores an edit that is older than a deletion', () => {
    const deleted = mergeDayLog(undefined, buildEdit('phone', '09:00', EMPTY_DAY_LOG_FIELDS));
    expect(isDayLogEmpty(mergeDayLog(deleted, checkIn))).toBe(true);
  });

  it('applies a phone edit made after the clock moved backwards', () => {
    const log = mergeDayLog(undefined, checkIn);
    const edit = createPhoneEdit(log, date, { energy: 2 }, Date.parse('2027-01-10T00:00:00Z'));
    expect(mergeDayLog(log, edit).energy).toBe(2);
  });
});
