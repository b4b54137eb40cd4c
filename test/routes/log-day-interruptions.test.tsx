import { router } from 'expo-router';

import { buildHistory, CURRENT_DATE } from '@test/builders';
import {
  advanceTime,
  advanceToMidnight,
  fillField,
  getPathname,
  navigateBack,
  openLink,
  pressControl,
  pressControlTwice,
  screen,
} from '@test/render-app';
import { renderRoute, renderWithRawValue, simulateFullStorage } from '@test/route-helpers';
import type { TestServices } from '@test/test-services';

const TODAY_URL = `/log/${CURRENT_DATE}`;
const DISCARD_QUESTION = 'Discard your changes?';

describe('failed write', () => {
  it('keeps the entries for a retry', async () => {
    const { services, readRecords } = await renderRoute(TODAY_URL);
    await fillField('Notes', 'Long day');
    const fullStorage = simulateFullStorage(services);

    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/Your entries are still here/);
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Long day');
    fullStorage.mockRestore();
    await pressControl('Save');

    expect((await readRecords()).dayLogs).toMatchObject([{ notes: 'Long day' }]);
  });

  it('keeps the period start for a retry when only the log was written', async () => {
    const { services, readRecords } = await renderRoute(TODAY_URL);
    await pressControl('Heavy', 'radio');
    await pressControl('My period started', 'switch');
    jest
      .spyOn(services.storage, 'setItem')
      .mockImplementationOnce(async (key, value) => void services.storage.values.set(key, value))
      .mockRejectedValueOnce(new Error('database or disk is full'));

    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn't save this day/);
    await pressControl('Save');

    expect((await readRecords()).history.cycles.at(-1)?.startDate).toBe(CURRENT_DATE);
  });
});

describe('unreadable month', () => {
  const KEY = 'dayLogs/2027-01';
  const TRUNCATED_JSON = '[{"id":"20';

  it('says so before anything is entered, and leads to recovery', async () => {
    await renderWithRawValue(TODAY_URL, KEY, TRUNCATED_JSON);
    expect(screen.getByText("This month's logs can't be read")).toBeOnTheScreen();

    await pressControl(/^This month's logs can't be read/);

    expect(getPathname()).toBe('/recovery');
  });

  it('is not overwritten by a save', async () => {
    const { services } = await renderWithRawValue(TODAY_URL, KEY, TRUNCATED_JSON);

    await fillField('Notes', 'Long day');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Some of your data can't be read/);
    expect(services.storage.values.get(KEY)).toBe(TRUNCATED_JSON);
  });
});

describe('double tap', () => {
  it.each(['Save', 'Close'])('on %s leaves once', async (label) => {
    await renderRoute('/calendar');
    await openLink('/actions');
    await openLink(TODAY_URL);

    await pressControlTwice(label);

    expect(getPathname()).toBe('/actions');
  });

  it('on "Log today" opens one form', async () => {
    await renderRoute('/');

    await pressControlTwice('Log today');
    await pressControl('Close');

    expect(getPathname()).toBe('/');
    expect(router.canGoBack()).toBe(false);
  });
});

describe('discard guard', () => {
  it('does not ask when a change was reverted', async () => {
    await renderRoute(TODAY_URL);
    await pressControl('Cramps', 'checkbox');
    await pressControl('Cramps', 'checkbox');

    await pressControl('Close');

    expect(getPathname()).toBe('/');
  });

  it('keeps the entries on "Keep editing" after the back gesture', async () => {
    await renderRoute(TODAY_URL);
    await fillField('Notes', 'Long day');

    await navigateBack();
    await pressControl('Keep editing');

    expect(screen.queryByText(DISCARD_QUESTION)).toBeNull();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Long day');
  });

  it('leaves without a write on "Discard changes"', async () => {
    const { readRecords } = await renderRoute(TODAY_URL);
    await fillField('Notes', 'Long day');

    await pressControl('Close');
    await pressControl('Discard changes');

    expect(getPathname()).toBe('/');
    expect((await readRecords()).dayLogs).toEqual([]);
  });

  it("keeps the entries when a link opens another day's form", async () => {
    await renderRoute(TODAY_URL);
    await fillField('Notes', 'Long day');

    await openLink('/log/2027-01-05');
    await pressControl('Close');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Long day');
  });
});

describe('watch message while the form is open', () => {
  async function deliverCheckIn({ watchLink }: TestServices, answers: object) {
    watchLink.deliverMessage({ date: CURRENT_DATE, updatedAt: new Date(), ...answers });
    await advanceTime();
  }

  it('shows the answers and their source', async () => {
    const { services } = await renderRoute(TODAY_URL);

    await deliverCheckIn(services, { energy: 4, anomaly: true });

    expect(screen.getByText('From your watch')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Energy 4 of 5' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Something felt unusual' })).toBeChecked();
  });

  it('does not count as an unsaved change', async () => {
    const { services } = await renderRoute(TODAY_URL);
    await deliverCheckIn(services, { energy: 4 });

    await pressControl('Close');

    expect(getPathname()).toBe('/');
  });

  it("saves the form's edits together with the watch's other answers", async () => {
    const { services, readRecords } = await renderRoute(TODAY_URL);
    await pressControl('Mood 5 of 5', 'radio');
    await pressControl('Cramps', 'checkbox');
    await fillField('Notes', 'Long day');

    await deliverCheckIn(services, { energy: 4, mood: 1 });
    await pressControl('Save');

    expect((await readRecords()).dayLogs).toMatchObject([
      { mood: 5, symptoms: ['Cramps'], notes: 'Long day', energy: 4 },
    ]);
  });

  it("keeps the form's edits through a second message", async () => {
    const { services } = await renderRoute(TODAY_URL);
    await fillField('Notes', 'Long day');

    await deliverCheckIn(services, { energy: 4 });
    await deliverCheckIn(services, { anomaly: true });

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Long day');
  });

  it("still asks before discarding the form's edits", async () => {
    const { services } = await renderRoute(TODAY_URL);
    await fillField('Notes', 'Long day');
    await deliverCheckIn(services, { energy: 4 });

    await pressControl('Close');

    expect(screen.getByText(DISCARD_QUESTION)).toBeOnTheScreen();
  });
});

describe('midnight while the form is open', () => {
  it('saves to the day that was opened', async () => {
    const { readRecords } = await renderRoute(TODAY_URL);
    await fillField('Notes', 'Late night');

    await advanceToMidnight('2027-01-12');
    await pressControl('Save');

    expect((await readRecords()).dayLogs).toMatchObject([
      { date: CURRENT_DATE, notes: 'Late night' },
    ]);
  });

  it('does not turn a stored expected start into a period start', async () => {
    const history = { ...buildHistory('2026-12-17'), expectedStartDate: '2027-01-12' };
    const { readRecords } = await renderRoute('/log/2027-01-12', { history });

    await advanceToMidnight('2027-01-12');
    await pressControl('Save');

    expect((await readRecords()).history).toEqual(history);
  });
});

describe('link with a bad date', () => {
  it.each(['2027-02-30', 'today', '2027-1-5', '0001-01-01', '2099-01-01'])(
    'explains %s and leads back to Today',
    async (date) => {
      await renderRoute(`/log/${date}`);
      expect(screen.getByText("We can't open that day")).toBeOnTheScreen();

      await pressControl('Back to Tidemark');

      expect(getPathname()).toBe('/');
    },
  );
});
