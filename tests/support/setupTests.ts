import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { format } from 'node:util';

import { apiMock } from './apiMock';

configure({ asyncUtilTimeout: 15_000 });

// A response can arrive at any point of a test, so the renders that it causes are wrapped here.
notifyManager.setNotifyFunction((notify) => act(notify));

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
  if (consoleMessages.length > 0) {
    throw new Error(`The test wrote to console.warn or console.error:\n${consoleMessages.join('\n')}`);
  }
});
