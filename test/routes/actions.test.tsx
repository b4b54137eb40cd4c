import { getActionLogId, isBreathingAction } from '@/domain/actions';
import { EMPTY_HISTORY } from '@/domain/defaults';
import type { ActionLog, ActionTemplate } from '@/domain/models';
import templates from '@assets/action-templates.json';
import { buildHistory } from '@test/builders';
import { getPathname, pressControl, relaunchApp, screen } from '@test/render-app';
import { renderRoute, simulateFullStorage } from '@test/route-helpers';

function listActionTitles() {
  return screen
    .getAllByRole('checkbox')
    .map(({ props }) => String(props.accessibilityLabel).replace('Done: ', ''));
}

/** Dismisses every template that fails `isKept`, which determines today's picks. */
function buildDismissals(isKept: (template: ActionTemplate) => boolean): ActionLog[] {
  const date = '2027-01-10';
  return (templates as ActionTemplate[])
    .filter((template) => !isKept(template))
    .map(({ id }) => ({ id: getActionLogId(date, id), date, templateId: id, status: 'dismissed' }));
}

it("lists Today's three actions under three categories", async () => {
  await renderRoute('/');
  const titles = listActionTitles();

  await pressControl('See all actions');

  expect(listActionTitles().sort()).toEqual(titles.sort());
  expect(
    screen.getAllByRole('heading', { name: /^(Work|Movement|Nutrition|Recovery)$/ }),
  ).toHaveLength(3);
});

describe('done', () => {
  it('changes no pick and is kept after a relaunch', async () => {
    const { services } = await renderRoute('/actions');
    const titles = listActionTitles();

    await pressControl(`Done: ${titles[0]}`, 'checkbox');
    await relaunchApp(services, '/actions');

    expect(listActionTitles()).toEqual(titles);
    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
      `Done: ${titles[0]}`,
    );
  });

  it('is cleared by a second press on Today', async () => {
    await renderRoute('/');
    const label = `Done: ${listActionTitles()[0]}`;

    await pressControl(label, 'checkbox');
    expect(screen.getByRole('checkbox', { name: label })).toBeChecked();
    await pressControl(label, 'checkbox');

    expect(screen.getByRole('checkbox', { name: label })).not.toBeChecked();
  });

  it('stays unchecked when the save fails', async () => {
    const { services } = await renderRoute('/actions');
    simulateFullStorage(services);

    await pressControl(`Done: ${listActionTitles()[0]}`, 'checkbox');

    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn't save that change/);
    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });
});

describe('dismiss', () => {
  it('replaces only that action', async () => {
    await renderRoute('/actions');
    const [dismissedTitle, ...otherTitles] = listActionTitles();

    await pressControl(`Dismiss: ${dismissedTitle}`);

    expect(listActionTitles()).toEqual([expect.any(String), ...otherTitles]);
    expect(listActionTitles()).not.toContain(dismissedTitle);
  });

  it('is reverted by Undo', async () => {
    await renderRoute('/actions');
    const titles = listActionTitles();

    await pressControl(`Dismiss: ${titles[0]}`);
    await pressControl(`Undo: ${titles[0]}`);

    expect(listActionTitles()).toEqual(titles);
  });

  it('leaves an explanation once no template remains', async () => {
    await renderRoute('/actions', { actionLogs: buildDismissals(() => false) });

    expect(screen.getByText('No more suggestions today')).toBeOnTheScreen();
  });
});

it.each([
  { startDate: '2027-01-01', expectedText: 'Follicular phase seeds: flax and pumpkin' },
  { startDate: '2026-12-22', expectedText: 'Luteal phase seeds: sesame and sunflower' },
])('shows "$expectedText" with an allergy note', async ({ startDate, expectedText }) => {
  await renderRoute('/actions', { history: buildHistory(startDate) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText(/isn't shown to affect hormones.*allergic/)).toBeOnTheScreen();
});

it('opens Breathing from a breathing action', async () => {
  await renderRoute('/actions', { actionLogs: buildDismissals(isBreathingAction) });

  await pressControl('Start 4-7-8 breathing');

  expect(getPathname()).toBe('/breathing');
});

it('says how to begin without a cycle', async () => {
  await renderRoute('/actions', { history: EMPTY_HISTORY });

  expect(screen.getByText('Log your last period to begin')).toBeOnTheScreen();
});
