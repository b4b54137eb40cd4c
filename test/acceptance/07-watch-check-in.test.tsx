import { CURRENT_DATE } from '@test/builders';
import { advanceTime, pressControl, screen } from '@test/render-app';
import { renderRoute } from '@test/route-helpers';

it("shows energy 4 from the watch in today's log", async () => {
  const { services, readRecords } = await renderRoute('/');

  services.watchLink.deliverMessage({
    date: CURRENT_DATE,
    energy: 4,
    updatedAt: `${CURRENT_DATE}T08:00:00Z`,
  });
  await advanceTime();
  await pressControl('Log today');

  expect(screen.getByRole('radio', { name: 'Energy 4 of 5' })).toBeChecked();
  expect(screen.getByText('From your watch')).toBeOnTheScreen();
  expect((await readRecords()).dayLogs).toMatchObject([{ energy: 4, source: 'watch' }]);
});
