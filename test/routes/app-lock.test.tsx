import { act, fireEvent } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { buildSnapshot, CURRENT_DATE } from '@test/builders';
import { buildPickedFile } from '@test/fake-files';
import {
  fillField,
  leaveAndReturn,
  pressControl,
  renderApp,
  screen,
  setAppState,
} from '@test/render-app';
import { renderRoute } from '@test/route-helpers';
import { createTestServices } from '@test/test-services';

const LOCK_TITLE = 'Tidemark is locked';

async function renderWithLock({ url = '/', failureCount = 0, isPasscodeSet = true } = {}) {
  const services = createTestServices();
  Object.assign(services.authentication, { failureCount, isPasscodeSet });
  const authenticateUser = jest.spyOn(services.authentication, 'authenticateUser');
  await renderApp({ url, services, records: buildSnapshot(), device: { isAppLockEnabled: true } });
  return { authentication: services.authentication, files: services.files, authenticateUser };
}

function expectLocked() {
  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText('Follicular')).toBeNull();
}

function expectUnlocked() {
  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  expect(screen.getByText('Follicular')).toBeOnTheScreen();
}

describe('launch', () => {
  it('prompts once and opens', async () => {
    const { authenticateUser } = await renderWithLock();

    expectUnlocked();
    expect(authenticateUser).toHaveBeenCalledTimes(1);
  });

  it('stays locked after a failed prompt until Unlock succeeds', async () => {
    await renderWithLock({ failureCount: 1 });
    expectLocked();

    await pressControl('Unlock');

    expectUnlocked();
  });

  it('does not prompt again when the failed prompt returns the app to the foreground', async () => {
    const { authenticateUser } = await renderWithLock({ failureCount: 1 });

    await setAppState('inactive');
    await setAppState('active');

    expect(authenticateUser).toHaveBeenCalledTimes(1);
  });

  it('opens when the passcode has been removed', async () => {
    await renderWithLock({ isPasscodeSet: false, failureCount: Infinity });

    expectUnlocked();
  });

  it('never prompts while the lock is off', async () => {
    const { services } = await renderRoute('/');
    services.authentication.failureCount = Infinity;

    await leaveAndReturn();

    expectUnlocked();
  });
});

if (Platform.OS === 'android') {
  it('leaves the app on the back button while it is locked', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await renderWithLock({ failureCount: 1 });

    fireEvent(screen.getByText(LOCK_TITLE), 'requestClose');

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}

describe('return', () => {
  it('locks in the background and prompts only on foreground', async () => {
    const { authenticateUser } = await renderWithLock();

    await setAppState('background');
    expectLocked();
    expect(authenticateUser).toHaveBeenCalledTimes(1);
    await setAppState('active');

    expectUnlocked();
    expect(authenticateUser).toHaveBeenCalledTimes(2);
  });

  it('does not lock for a system overlay that leaves the app inactive', async () => {
    await renderWithLock();

    await setAppState('inactive');

    expectUnlocked();
  });

  it('opens after a passcode screen that sends the app to the background', async () => {
    const { authenticateUser } = await renderWithLock({ failureCount: 1 });
    let resolvePrompt = (_isSuccess: boolean) => {};
    authenticateUser.mockReturnValueOnce(new Promise((resolve) => (resolvePrompt = resolve)));

    await pressControl('Unlock');
    await leaveAndReturn();
    await act(async () => resolvePrompt(true));

    expectUnlocked();
    expect(authenticateUser).toHaveBeenCalledTimes(2);
  });

  it('keeps the entries of an open form', async () => {
    const { authentication } = await renderWithLock({ url: `/log/${CURRENT_DATE}` });
    await fillField('Notes', 'Long day');
    authentication.failureCount = 1;

    await leaveAndReturn();
    expect(screen.queryByLabelText('Notes')).toBeNull();
    await pressControl('Unlock');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Long day');
  });

  it('opens the sheet for a file that was picked while locked only after the unlock', async () => {
    const { authentication, files } = await renderWithLock({ url: '/settings' });
    const pickedFile = buildPickedFile('date,flow\n2026-11-02,medium');
    let closePicker = () => {};
    files.pickFile = () => new Promise((resolve) => (closePicker = () => resolve(pickedFile)));
    await pressControl('Import data');
    authentication.failureCount = 1;

    await leaveAndReturn();
    await act(async () => closePicker());
    expect(screen.queryByText('Tidemark CSV', { includeHiddenElements: true })).toBeNull();
    await pressControl('Unlock');

    expect(screen.getByText('Tidemark CSV')).toBeOnTheScreen();
  });
});

describe('setting', () => {
  const getLockSwitch = () => screen.getByRole('switch', { name: 'App lock' });

  it('hides the app in the app switcher only while it is on', async () => {
    const { services } = await renderRoute('/settings');

    await pressControl('App lock', 'switch');
    expect(services.authentication.isAppSwitcherHidden).toBe(true);
    await pressControl('App lock', 'switch');

    expect(services.authentication.isAppSwitcherHidden).toBe(false);
  });

  it('cannot be turned on without a passcode', async () => {
    const { services } = await renderRoute('/settings');
    services.authentication.isPasscodeSet = false;

    await pressControl('App lock', 'switch');

    expect(getLockSwitch()).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/Set a passcode/);
  });

  it('stays off after a failed prompt', async () => {
    const { services } = await renderRoute('/settings');
    services.authentication.failureCount = 1;

    await pressControl('App lock', 'switch');

    expect(getLockSwitch()).not.toBeChecked();
  });
});
