import fc from 'fast-check';

fc.configureGlobal({ seed: 20270111 });

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
