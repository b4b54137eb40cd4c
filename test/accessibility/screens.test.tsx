import { screen } from '@test/render-app';

import { listTextContrasts } from './contrast';
import { listControls, listControlViolations } from './controls';
import { openScreenState, SCREEN_STATES } from './screen-states';

const MIN_CONTRAST_RATIO = 4.5;

describe.each(Object.entries(SCREEN_STATES))('%s', (_name, state) => {
  beforeEach(() => openScreenState(state));

  it('gives each control a role, a human label and its checked state', () => {
    const controls = listControls(screen.root);

    expect(controls).not.toHaveLength(0);
    expect(controls.flatMap(listControlViolations)).toEqual([]);
  });

  it('gives each text a contrast of 4.5:1', () => {
    const contrasts = listTextContrasts(screen.root);

    expect(contrasts).not.toHaveLength(0);
    expect(contrasts.filter(({ ratio }) => ratio < MIN_CONTRAST_RATIO)).toEqual([]);
  });
});
