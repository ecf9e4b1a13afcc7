import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { format } from 'node:util';

import { apiMock } from './apiMock';

configure({ asyncUtilTimeout: 15_000 });

// A response can arrive at any point of a test, so the renders that it causes are wrapped here.
notifyManager.setNotifyFunction((notify) => act(notify));

/** Timers, such as VirtualizedList's and the spinner delay, fire between a test's steps. Only React's test mode prints this. */
const ACT_NOTICE = 'inside a test was not wrapped in act';

let consoleMessages: string[] = [];

beforeEach(async () => {
  consoleMessages = [];
  for (const method of ['warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
  apiMock.reset();
  focusManager.setFocused(true);
  await AsyncStorage.clear();
});

afterEach(() => {
  const warnings = consoleMessages.filter((message) => !message.includes(ACT_NOTICE));
  if (warnings.length > 0) {
    throw new Error(`The test wrote to console.warn or console.error:\n${warnings.join('\n')}`);
  }
});
