import type { ComponentProps } from 'react';

import { DayCell } from '@/components/calendar/DayCell';
import type { TabPage } from '@/components/ui/TabPage';
import type { CalendarDay } from '@/domain/calendar';
import { advanceTime, fillField, pressControl } from '@test/render-app';
import { renderRoute } from '@test/route-helpers';

/** Receives the route's name each time that anything inside its page renders. */
const mockOnPageRender = jest.fn();

function mockProfiledPage(Page: typeof TabPage) {
  const { Profiler } = require('react');
  const { useRoute } = require('expo-router/react-navigation');
  return function ProfiledPage(props: ComponentProps<typeof TabPage>) {
    return (
      <Profiler id={useRoute().name} onRender={(name: string) => mockOnPageRender(name)}>
        <Page {...props} />
      </Profiler>
    );
  };
}

jest.mock('@/components/ui/TabPage', () => ({
  TabPage: mockProfiledPage(jest.requireActual('@/components/ui/TabPage').TabPage),
}));
jest.mock('@/components/ui/StackPage', () => ({
  StackPage: mockProfiledPage(jest.requireActual('@/components/ui/StackPage').StackPage),
}));

// `type` is the component that `memo` wraps.
const renderDayCell = jest.spyOn(
  DayCell as unknown as { type: (day: CalendarDay) => unknown },
  'type',
);

const listRenderedPages = () => [...new Set<string>(mockOnPageRender.mock.calls.flat())].sort();
const listRenderedDates = () => renderDayCell.mock.calls.map(([day]) => day.date);

function clearRenderCounts() {
  mockOnPageRender.mockClear();
  renderDayCell.mockClear();
}

async function mountEveryTab() {
  await renderRoute('/');
  for (const title of ['Forecast', 'Insights', 'Settings', 'Calendar']) {
    await pressControl(title, 'tab');
  }
}

describe('saving a note for a past day', () => {
  beforeEach(async () => {
    await mountEveryTab();
    clearRenderCounts();
    await pressControl(/^Thursday 7 January/);
    await fillField('Notes', 'Long day');
    await pressControl('Save');
  });

  it('renders Calendar and the form, and not Today, Forecast or Settings', () => {
    // Insights summarises the logs, so it may render.
    expect(listRenderedPages().filter((name) => name !== 'insights')).toEqual([
      'calendar',
      'log/[date]',
    ]);
  });

  it("renders that day's cell once, and no other cell", () => {
    expect(listRenderedDates()).toEqual(['2027-01-07']);
  });
});

it('renders nothing while minutes pass on the same day', async () => {
  await mountEveryTab();
  clearRenderCounts();

  await advanceTime(120_000);

  expect(listRenderedPages()).toEqual([]);
});

it('renders Breathing once a second, not once a frame', async () => {
  const FRAME_MS = 20;
  await renderRoute('/breathing');
  await pressControl('Start');
  clearRenderCounts();

  for (let elapsedMs = 0; elapsedMs < 5000; elapsedMs += FRAME_MS) await advanceTime(FRAME_MS);

  expect(mockOnPageRender.mock.calls.flat()).toEqual(Array(5).fill('breathing'));
});
