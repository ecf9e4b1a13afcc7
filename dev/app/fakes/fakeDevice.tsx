import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { isCalendarDate } from '@/helpers/dates/calendarDate';
import type { Brightness } from '@/services/brightness';
import type { DatePickerProps } from '@/services/datePicker';
import type { FileSharing } from '@/services/fileSharing';
import type { KeepAwake } from '@/services/keepAwake';
import type { NetworkMonitor } from '@/services/networkMonitor';
import type { PaymentBrowser } from '@/services/paymentBrowser';
import type { TextSharing } from '@/services/textSharing';
import type { TokenStorage } from '@/services/tokenStorage';

const USER_BRIGHTNESS = 0.3;

export function createFakeBrightness(): Brightness & { level: number } {
  return {
    level: USER_BRIGHTNESS,
    async maximize() {
      this.level = 1;
    },
    async restore() {
      this.level = USER_BRIGHTNESS;
    },
  };
}

export function createFakeKeepAwake(): KeepAwake & { isActive: boolean } {
  return {
    isActive: false,
    async activate() {
      this.isActive = true;
    },
    async deactivate() {
      this.isActive = false;
    },
  };
}

export function createFakeTokenStorage(initialToken: string | null): TokenStorage {
  let storedToken = initialToken;
  return {
    read: async () => storedToken,
    async write(token) {
      storedToken = token;
    },
    async clear() {
      storedToken = null;
    },
  };
}

export function createFakeNetworkMonitor(
  isInitiallyOnline: boolean,
): NetworkMonitor & { setIsOnline(isOnline: boolean): void } {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = isInitiallyOnline;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
    setIsOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

/** `open` stays pending until `close` is called. */
export function createFakePaymentBrowser(): PaymentBrowser & { openedUrls: string[]; close(): void } {
  const openedUrls: string[] = [];
  let resolveOpen: (() => void) | undefined;
  return {
    openedUrls,
    open(paymentUrl) {
      openedUrls.push(paymentUrl);
      return new Promise((resolve) => {
        resolveOpen = resolve;
      });
    },
    close: () => resolveOpen?.(),
  };
}

export function createFakeFileSharing(): FileSharing & { sharedFiles: { fileName: string; value: unknown }[] } {
  const sharedFiles: { fileName: string; value: unknown }[] = [];
  return {
    sharedFiles,
    shareJson: async (fileName, value) => void sharedFiles.push({ fileName, value }),
    clear: async () => void sharedFiles.splice(0),
  };
}

export function createFakeTextSharing(): TextSharing & { sharedTexts: string[]; copiedTexts: string[] } {
  const sharedTexts: string[] = [];
  const copiedTexts: string[] = [];
  return {
    sharedTexts,
    copiedTexts,
    share: async (text) => void sharedTexts.push(text),
    copy: async (text) => void copiedTexts.push(text),
  };
}

/** Picks the `YYYY-MM-DD` date that is typed into it. */
export function FakeDatePicker({ value, onChange, onClose }: DatePickerProps): ReactElement {
  function pickDate(text: string): void {
    if (isCalendarDate(text)) {
      onClose();
      onChange(text);
    }
  }

  return <TextInput accessibilityLabel="Date picker" defaultValue={value} onChangeText={pickDate} />;
}
