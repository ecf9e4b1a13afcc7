import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AxiosRequestConfig } from 'axios';

import { listNotifications, type Notification } from './api/generated';
import type { TokenStorage } from './tokenStorage';

const SEEN_IDS_KEY = 'seenNotificationIds';

export interface InboxCheck {
  /** Returns the unread messages that no earlier call returned, oldest first. A sign-in's first call returns none. */
  readNewMessages(token: string): Promise<Notification[]>;
  clear(): Promise<void>;
}

/** A background task runs without the app's start-up, so the HTTP client has neither an address nor a token. */
export function createRequestOptions(apiUrl: string, token: string): AxiosRequestConfig {
  return { baseURL: apiUrl, headers: { Authorization: `Bearer ${token}` } };
}

export function createInboxCheck(apiUrl: string, tokenStorage: TokenStorage): InboxCheck {
  let previousCheck: Promise<unknown> = Promise.resolve();

  async function checkInbox(token: string): Promise<Notification[]> {
    const { items } = await listNotifications(undefined, createRequestOptions(apiUrl, token));
    const seenIdsJson = await AsyncStorage.getItem(SEEN_IDS_KEY);
    if ((await tokenStorage.read()) !== token) {
      return [];
    }

    // The ids are stored, not only the highest one, because the server can commit a lower id after a higher one.
    await AsyncStorage.setItem(SEEN_IDS_KEY, JSON.stringify(items.map((message) => message.id)));
    if (seenIdsJson === null) {
      return [];
    }
    const seenIds: string[] = JSON.parse(seenIdsJson);
    return items.filter((message) => message.readAt === null && !seenIds.includes(message.id)).reverse();
  }

  return {
    readNewMessages(token) {
      // Overlapping checks would both return the same message.
      const check = previousCheck.then(() => checkInbox(token));
      previousCheck = Promise.allSettled([check]);
      return check;
    },
    clear: () => AsyncStorage.removeItem(SEEN_IDS_KEY),
  };
}
