import type { Services } from '@/services/services';

import {
  createFakeBrightness,
  createFakeFileSharing,
  createFakeKeepAwake,
  createFakeNetworkMonitor,
  createFakePaymentBrowser,
  createFakeTextSharing,
  createFakeTokenStorage,
  FakeDatePicker,
} from './fakeDevice';
import { createFakeLiveUpdateStream } from './fakeLiveUpdateStream';
import { createFakeNotificationPermission } from './fakeNotificationPermission';
import { createFakePushGateway } from './fakePushGateway';
import { createFakeQrScanner } from './fakeQrScanner';
import { createFakeReminderScheduler } from './fakeReminderScheduler';
import type { FakeDeviceOptions } from './types';

export type FakeServices = ReturnType<typeof createFakeServices>;

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- The inferred type keeps each fake's controls.
export function createFakeServices(apiUrl: string, options: FakeDeviceOptions) {
  return {
    apiUrl,
    brightness: createFakeBrightness(),
    DatePicker: FakeDatePicker,
    fileSharing: createFakeFileSharing(),
    keepAwake: createFakeKeepAwake(),
    liveUpdateStream: createFakeLiveUpdateStream(),
    networkMonitor: createFakeNetworkMonitor(options.isOnline ?? true),
    notificationPermission: createFakeNotificationPermission(options.notificationPermission ?? 'granted'),
    paymentBrowser: createFakePaymentBrowser(),
    pushGateway: createFakePushGateway(),
    qrScanner: createFakeQrScanner(options.cameraPermission ?? 'undetermined'),
    reminderScheduler: createFakeReminderScheduler(),
    textSharing: createFakeTextSharing(),
    tokenStorage: createFakeTokenStorage(options.token ?? null),
  } satisfies Services;
}
