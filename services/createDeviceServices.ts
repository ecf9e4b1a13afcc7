import { createDeviceBrightness } from './brightness';
import { DeviceDatePicker } from './datePicker';
import { deviceFileSharing } from './fileSharing';
import { deviceKeepAwake } from './keepAwake';
import { createLiveUpdateStream } from './liveUpdateStream';
import { createDeviceNetworkMonitor } from './networkMonitor';
import { deviceNotificationPermission } from './notificationPermission';
import { createDevicePaymentBrowser } from './paymentBrowser';
import { createDevicePushGateway } from './pushGateway';
import { deviceQrScanner } from './qrScanner';
import { createDeviceReminderScheduler } from './reminderScheduler';
import type { Services } from './services';
import { deviceTextSharing } from './textSharing';
import { deviceTokenStorage } from './tokenStorage';

/** Call once, at the top level of an entry point: background tasks must be defined while the bundle loads. */
export function createDeviceServices(apiUrl: string): Services {
  const liveUpdateStream = createLiveUpdateStream(apiUrl);
  return {
    apiUrl,
    brightness: createDeviceBrightness(),
    DatePicker: DeviceDatePicker,
    fileSharing: deviceFileSharing,
    keepAwake: deviceKeepAwake,
    liveUpdateStream,
    networkMonitor: createDeviceNetworkMonitor(apiUrl),
    notificationPermission: deviceNotificationPermission,
    paymentBrowser: createDevicePaymentBrowser(),
    pushGateway: createDevicePushGateway({ apiUrl, tokenStorage: deviceTokenStorage, liveUpdateStream }),
    qrScanner: deviceQrScanner,
    reminderScheduler: createDeviceReminderScheduler(),
    textSharing: deviceTextSharing,
    tokenStorage: deviceTokenStorage,
  };
}
