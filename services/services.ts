import type { ComponentType } from 'react';

import type { Brightness } from './brightness';
import type { DatePickerProps } from './datePicker';
import type { FileSharing } from './fileSharing';
import type { KeepAwake } from './keepAwake';
import type { LiveUpdateStream } from './liveUpdateStream';
import type { NetworkMonitor } from './networkMonitor';
import type { NotificationPermission } from './notificationPermission';
import type { PaymentBrowser } from './paymentBrowser';
import type { PushGateway } from './pushGateway';
import type { QrScanner } from './qrScanner';
import type { ReminderScheduler } from './reminderScheduler';
import type { TextSharing } from './textSharing';
import type { TokenStorage } from './tokenStorage';

/** Everything that the app needs from the device. An entry point creates it and passes it to `App`. */
export interface Services {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  brightness: Brightness;
  DatePicker: ComponentType<DatePickerProps>;
  fileSharing: FileSharing;
  keepAwake: KeepAwake;
  liveUpdateStream: LiveUpdateStream;
  networkMonitor: NetworkMonitor;
  notificationPermission: NotificationPermission;
  paymentBrowser: PaymentBrowser;
  pushGateway: PushGateway;
  qrScanner: QrScanner;
  reminderScheduler: ReminderScheduler;
  textSharing: TextSharing;
  tokenStorage: TokenStorage;
}
