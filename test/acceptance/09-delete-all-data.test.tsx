import { buildDayLog } from '@test/builders';
import { fillField, pressControl, screen } from '@test/render-app';
import { renderRoute } from '@test/route-helpers';

it('returns to onboarding with no records after the confirmation is typed', async () => {
  const { services } = await renderRoute('/settings', {
    dayLogs: [buildDayLog('2026-12-05', { mood: 2 }), buildDayLog('2027-01-02', { flow: 'heavy' })],
  });

  await pressControl('Delete all data');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete everything');

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  expect([...services.storage.values.keys()]).toEqual([]);
});
