import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

export interface Brightness {
  maximize(): Promise<void>;
  /** Returns to the level from before `maximize`. */
  restore(): Promise<void>;
}

const MAX_BRIGHTNESS = 1;

export function createDeviceBrightness(): Brightness {
  let previousLevel: number | null = null;
  let lastOperation = Promise.resolve();

  /** Runs operations in call order. Otherwise a fast restore and maximize would save the raised level as the user's. */
  function enqueue(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    maximize: () =>
      enqueue(async () => {
        previousLevel ??= await getBrightnessAsync();
        await setBrightnessAsync(MAX_BRIGHTNESS);
      }),
    restore: () =>
      enqueue(async () => {
        if (previousLevel === null) {
          return;
        }
        // `restoreSystemBrightnessAsync` does nothing on iOS.
        await (Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(previousLevel));
        previousLevel = null;
      }),
  };
}
