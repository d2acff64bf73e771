import { format } from 'node:util';

// Each of these libraries has native code, and publishes its own mock.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

let consoleMessages;

beforeEach(() => {
  jest.setSystemTime(new Date('2026-06-15T12:00:00Z'));
  consoleMessages = [];
  for (const method of ['log', 'warn', 'error']) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      consoleMessages.push(format(...values));
    });
  }
});

// Console output fails the test. A test that expects some replaces that console method.
afterEach(() => {
  jest.clearAllTimers();
  expect(consoleMessages).toEqual([]);
});
