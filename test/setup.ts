import { format } from 'node:util';

import fc from 'fast-check';

fc.configureGlobal({ seed: 20270111 });

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// A test that expects a console.error call replaces this implementation with its own.
const consoleErrors: string[] = [];

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((...args) => consoleErrors.push(format(...args)));
});

afterEach(() => {
  const messages = consoleErrors.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console.error: ${messages.join('\n\n')}`);
});
