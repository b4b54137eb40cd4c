import { EMPTY_HISTORY } from '@/domain/defaults';
import { buildHistory, buildHrvBaseline, buildSample, CURRENT_DATE } from '@test/builders';
import { getPathname, pressControl, screen } from '@test/render-app';
import { REGULAR_LENGTHS, renderRoute, renderWithHealthSamples } from '@test/route-helpers';

const baseline = buildHrvBaseline(CURRENT_DATE, 50, 8);

it('shows seven cards with rating, top dimension, energy, recovery need and confidence', async () => {
  await renderRoute('/forecast');

  const cards = screen.getAllByRole('button', { name: /, rating / });
  expect(cards).toHaveLength(7);
  expect(cards[0]).toHaveAccessibleName(
    'Today, rating A, best for Creativity, Energy 74, Recovery need low, Low confidence',
  );
});

it("shows a day's radar while its card is expanded", async () => {
  const radarLabel = 'Focus 78, Decision 80, Creativity 79, Resilience 80, Communication 88';
  await renderRoute('/forecast');

  await pressControl(/^Thu\s14\sJan,/);
  expect(screen.getByRole('img', { name: radarLabel })).toBeOnTheScreen();
  await pressControl(/^Thu\s14\sJan,/);

  expect(screen.queryByRole('img', { name: radarLabel })).toBeNull();
});

it('has high confidence with an HRV baseline and regular cycles', async () => {
  await renderWithHealthSamples('/forecast', baseline, {
    history: buildHistory('2027-01-01', REGULAR_LENGTHS),
  });

  expect(screen.getAllByText('High confidence')).toHaveLength(7);
});

it('marks a Quiet Mode day inside its peak window', async () => {
  await renderWithHealthSamples('/forecast', [
    ...baseline,
    buildSample(CURRENT_DATE, 'hrv_ms', 40),
  ]);

  expect(screen.getByText('Mon 11 Jan to Fri 15 Jan')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Today, rating A.*Quiet Mode$/ })).toBeOnTheScreen();
});

it('names the next peak window in a week without one', async () => {
  await renderRoute('/forecast', { history: buildHistory('2026-12-24') });

  expect(screen.getByText('No peak window this week')).toBeOnTheScreen();
  expect(screen.getByText(/The next one is estimated for 26 Jan to 4 Feb/)).toBeOnTheScreen();
});

it('says how to begin without a cycle', async () => {
  await renderRoute('/forecast', { history: EMPTY_HISTORY });

  expect(screen.getByText('Log your last period to begin')).toBeOnTheScreen();
});

it('links to the best day search', async () => {
  await renderRoute('/forecast');

  await pressControl('Find my best day');

  expect(getPathname()).toBe('/best-day');
});
