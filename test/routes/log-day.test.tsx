import { buildDayLog, buildHistory, CURRENT_DATE } from '@test/builders';
import { fillField, getPathname, openLink, pressControl, screen } from '@test/render-app';
import { renderRoute, simulateFullStorage } from '@test/route-helpers';

const TODAY_URL = `/log/${CURRENT_DATE}`;
const EVERY_FIELD = {
  flow: 'spotting' as const,
  symptoms: ['Cramps', 'Fatigue'],
  mood: 2,
  energy: 3,
  sleepFelt: 4,
  notes: 'Long day',
  anomaly: true,
};

describe('fields', () => {
  it('saves every field and returns to the previous screen', async () => {
    const { readRecords } = await renderRoute(TODAY_URL);

    await pressControl('Spotting', 'radio');
    await pressControl('Cramps', 'checkbox');
    await pressControl('Fatigue', 'checkbox');
    await pressControl('Mood 2 of 5', 'radio');
    await pressControl('Energy 3 of 5', 'radio');
    await pressControl('Sleep felt 4 of 5', 'radio');
    await fillField('Notes', 'Long day');
    await pressControl('Something felt unusual', 'switch');
    await pressControl('Save');

    expect((await readRecords()).dayLogs).toMatchObject([{ ...EVERY_FIELD, source: 'phone' }]);
    expect(getPathname()).toBe('/');
  });

  it('shows the stored log of a day that is over a year old', async () => {
    await renderRoute('/log/2025-03-04', { dayLogs: [buildDayLog('2025-03-04', EVERY_FIELD)] });

    const checkedRadios = screen.getAllByRole('radio', { checked: true });
    expect(checkedRadios.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Spotting',
      'Mood 2 of 5',
      'Energy 3 of 5',
      'Sleep felt 4 of 5',
    ]);
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Long day');
    expect(screen.getByRole('switch', { name: 'Something felt unusual' })).toBeChecked();
  });

  it('writes only the changed fields', async () => {
    const storedLog = buildDayLog(CURRENT_DATE, { mood: 2, energy: 3 });
    const { readRecords } = await renderRoute(TODAY_URL, { dayLogs: [storedLog] });

    await pressControl('Mood 5 of 5', 'radio');
    await pressControl('Save');

    const [log] = (await readRecords()).dayLogs;
    expect(log?.fieldUpdatedAt).toEqual({
      mood: '2027-01-11T09:41:00.000Z',
      energy: storedLog.updatedAt,
    });
  });

  it('clears an answer that is pressed again', async () => {
    await renderRoute(TODAY_URL, { dayLogs: [buildDayLog(CURRENT_DATE, { mood: 2 })] });

    await pressControl('Mood 2 of 5', 'radio');

    expect(screen.getByRole('radio', { name: 'Mood 2 of 5' })).not.toBeChecked();
  });

  it('refuses a note of 501 characters', async () => {
    const { readRecords } = await renderRoute(TODAY_URL);

    await fillField('Notes', 'a'.repeat(501));
    await pressControl('Save');

    expect(screen.getByText('Keep notes to 500 characters or fewer.')).toBeOnTheScreen();
    expect((await readRecords()).dayLogs).toEqual([]);
  });

  it('saves another field beside an imported note that is over the limit', async () => {
    const { readRecords } = await renderRoute(TODAY_URL, {
      dayLogs: [buildDayLog(CURRENT_DATE, { notes: 'a'.repeat(600) })],
    });

    await pressControl('Mood 5 of 5', 'radio');
    await pressControl('Save');

    expect((await readRecords()).dayLogs).toMatchObject([{ mood: 5 }]);
  });
});

describe('custom symptoms', () => {
  async function typeSymptom(text: string) {
    await pressControl('Add your own symptom');
    await fillField('Your own symptom', text);
  }

  it('offers a saved one as a chip on another day', async () => {
    await renderRoute(TODAY_URL);
    await typeSymptom('Dizzy');
    await pressControl('Add symptom');
    await pressControl('Save');

    await openLink('/log/2027-01-10');

    expect(screen.getByRole('checkbox', { name: 'Dizzy' })).not.toBeChecked();
  });

  it('saves one that was typed but not added', async () => {
    const { readRecords } = await renderRoute(TODAY_URL);

    await typeSymptom(' Dizzy ');
    await pressControl('Save');

    expect((await readRecords()).dayLogs).toMatchObject([{ symptoms: ['Dizzy'] }]);
  });

  it('checks the existing chip for text that differs only in letter case', async () => {
    await renderRoute(TODAY_URL);

    await typeSymptom('cramps');
    await pressControl('Add symptom');

    expect(screen.getByRole('checkbox', { name: /^cramps$/i })).toBeChecked();
  });

  it('keeps the chip of one that is unchecked before it was ever saved', async () => {
    await renderRoute(TODAY_URL);
    await typeSymptom('Dizzy');
    await pressControl('Add symptom');

    await pressControl('Dizzy', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Dizzy' })).not.toBeChecked();
  });

  it('refuses one of 41 characters', async () => {
    await renderRoute(TODAY_URL);

    await typeSymptom('a'.repeat(41));
    await pressControl('Add symptom');

    expect(screen.getByText('Keep it to 40 characters or fewer.')).toBeOnTheScreen();
  });
});

describe('period', () => {
  it('starts in three taps from Today', async () => {
    await renderRoute('/', { history: buildHistory('2026-12-14') });

    await pressControl('Log today');
    await pressControl('My period started', 'switch');
    await pressControl('Save');

    expect(screen.getByRole('img', { name: 'Cycle day 1' })).toBeOnTheScreen();
  });

  it('suggests the start toggle for light flow outside a period, and leaves it off', async () => {
    await renderRoute(TODAY_URL);

    await pressControl('Light', 'radio');

    expect(screen.getByText(/Is this the first day of a period/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'My period started' })).not.toBeChecked();
  });

  it('suggests nothing for flow inside a period', async () => {
    await renderRoute('/log/2027-01-03');

    await pressControl('Heavy', 'radio');

    expect(screen.queryByText(/Is this the first day of a period/)).toBeNull();
  });

  it('says before saving that a start within 4 days moves', async () => {
    const { readRecords } = await renderRoute('/log/2027-01-03');

    await pressControl('My period started', 'switch');
    expect(screen.getByText(/moves your period start from Fri 1 Jan/)).toBeOnTheScreen();
    await pressControl('Save');

    expect((await readRecords()).history.cycles).toMatchObject([{ startDate: '2027-01-03' }]);
  });

  it('says before saving that removing a start joins two cycles', async () => {
    await renderRoute('/log/2027-01-01', { history: buildHistory('2027-01-01', [28]) });

    await pressControl('My period started', 'switch');

    expect(screen.getByText('Saving joins this cycle to the one before it.')).toBeOnTheScreen();
  });

  it('saves the end', async () => {
    const { readRecords } = await renderRoute('/log/2027-01-04');

    await pressControl('My period ended', 'switch');
    await pressControl('Save');

    expect((await readRecords()).history.cycles).toMatchObject([{ periodEndDate: '2027-01-04' }]);
  });

  it('offers no end after cycle day 15', async () => {
    await renderRoute(TODAY_URL, { history: buildHistory('2026-12-27') });

    expect(screen.queryByRole('switch', { name: 'My period ended' })).toBeNull();
  });
});

describe('future day', () => {
  it('has the expected start as its only field', async () => {
    await renderRoute('/log/2027-01-25');

    expect(screen.getByRole('switch')).toHaveAccessibleName('I expect my period to start');
    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.queryByLabelText('Notes')).toBeNull();
  });

  it('replaces the predicted date with the expected start', async () => {
    await renderRoute('/log/2027-01-25');

    await pressControl('I expect my period to start', 'switch');
    await pressControl('Save');

    expect(screen.getByText('You expect it Mon 25 Jan')).toBeOnTheScreen();
  });
});

describe('delete', () => {
  const dayLogs = [buildDayLog('2027-01-01', { flow: 'heavy' })];

  it('is not offered for an empty day', async () => {
    await renderRoute(TODAY_URL);

    expect(screen.queryByText('Delete this day')).toBeNull();
  });

  it('removes the log and its period start after a confirmation', async () => {
    const history = buildHistory('2027-01-01', [28]);
    const { readRecords } = await renderRoute('/log/2027-01-01', { dayLogs, history });

    await pressControl('Delete this day');
    expect(screen.getByText(/including its period start/)).toBeOnTheScreen();
    await pressControl('Delete');

    expect(screen.getByRole('img', { name: 'Cycle day 39' })).toBeOnTheScreen();
    expect((await readRecords()).dayLogs).toMatchObject([{ flow: 'none' }]);
  });

  it('leaves without asking about unsaved changes', async () => {
    await renderRoute('/log/2027-01-01', { dayLogs });
    await pressControl('Mood 5 of 5', 'radio');

    await pressControl('Delete this day');
    await pressControl('Delete');

    expect(getPathname()).toBe('/');
  });

  it('keeps the day on Cancel', async () => {
    const { readRecords } = await renderRoute('/log/2027-01-01', { dayLogs });

    await pressControl('Delete this day');
    await pressControl('Cancel');

    expect((await readRecords()).dayLogs).toEqual(dayLogs);
  });

  it('reports a failure as a failed delete only', async () => {
    const { services } = await renderRoute('/log/2027-01-01', { dayLogs });
    simulateFullStorage(services);

    await pressControl('Delete this day');
    await pressControl('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn't delete this day/);
  });
});
