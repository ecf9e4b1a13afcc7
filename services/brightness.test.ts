import { Platform } from 'react-native';

import { createDeviceBrightness } from './brightness';

const mockDisplay = { level: 0.3, isAndroid: Platform.OS === 'android' };

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockDisplay.level,
  setBrightnessAsync: async (level) => {
    mockDisplay.level = level;
  },
  restoreSystemBrightnessAsync: async () => {
    mockDisplay.level = mockDisplay.isAndroid ? 0.3 : mockDisplay.level;
  },
}));

beforeEach(() => {
  mockDisplay.level = 0.3;
});

it('raises the brightness and restores it, repeatedly', async () => {
  const brightness = createDeviceBrightness();
  const levels = [];

  for (const operation of [brightness.maximize, brightness.restore, brightness.maximize, brightness.restore]) {
    await operation();
    levels.push(mockDisplay.level);
  }

  expect(levels).toEqual([1, 0.3, 1, 0.3]);
});

it('restores the original level when calls overlap', async () => {
  const brightness = createDeviceBrightness();

  await Promise.all([
    brightness.maximize(),
    brightness.restore(),
    brightness.maximize(),
    brightness.maximize(),
    brightness.restore(),
  ]);

  expect(mockDisplay.level).toBe(0.3);
});
