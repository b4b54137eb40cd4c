import type { Page } from 'playwright-core';

export type Step = (page: Page) => Promise<unknown>;

/** One screen in one state. */
export interface Shot {
  name: string;
  scenario: string;
  path?: string;
  /** Keeps the dev panel available to `steps`. */
  showsPanel?: boolean;
  steps?: Step[];
  /** Text that must be visible before the picture is taken. */
  expectedText: string | RegExp;
}

type Role = Parameters<Page['getByRole']>[0];

/** Presses the last match, which is the one on top when a sheet is open. */
export function pressControl(name: string | RegExp, role: Role = 'button'): Step {
  return (page) => page.getByRole(role, { name, exact: true }).last().click();
}

export function fillField(label: string, value: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).fill(value);
}

export function advanceClock(milliseconds: number): Step {
  return (page) => page.clock.fastForward(milliseconds);
}

export function pickFile(buttonName: string, name: string, content: string | Buffer): Step {
  return async (page) => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      pressControl(buttonName)(page),
    ]);
    await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
  };
}
