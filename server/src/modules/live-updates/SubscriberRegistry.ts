import type { UserCaller } from '../auth/authenticateUser.js';
import { canViewChild, isParent } from '../family/access.js';
import type { Audience, Topic } from './liveUpdate.js';

export interface Subscriber {
  caller: UserCaller;
  send(topics: Topic[]): void;
  end(): void;
}

function getIndexKeys({ caller }: Subscriber): string[] {
  return caller.membership ? [caller.userId, caller.membership.familyId] : [caller.userId];
}

/** The open streams of this instance, indexed by user id and by family id. */
export class SubscriberRegistry {
  private readonly subscribers = new Set<Subscriber>();
  private readonly subscribersByKey = new Map<string, Subscriber[]>();

  get size(): number {
    return this.subscribers.size;
  }

  add(subscriber: Subscriber): void {
    this.subscribers.add(subscriber);
    for (const key of getIndexKeys(subscriber)) {
      this.subscribersByKey.set(key, [...this.findByKey(key), subscriber]);
    }
  }

  remove(subscriber: Subscriber): void {
    this.subscribers.delete(subscriber);
    for (const key of getIndexKeys(subscriber)) {
      const remainingSubscribers = this.findByKey(key).filter((other) => other !== subscriber);
      if (remainingSubscribers.length > 0) this.subscribersByKey.set(key, remainingSubscribers);
      else this.subscribersByKey.delete(key);
    }
  }

  /** Returns the subscribers in the order in which they were added. */
  find(audience: Audience): Subscriber[] {
    switch (audience.type) {
      case 'everyone':
        return [...this.subscribers];
      case 'user':
        return this.findByKey(audience.userId);
      case 'family':
        return this.findByKey(audience.familyId);
      case 'parents':
        return this.findByKey(audience.familyId).filter(
          ({ caller }) => isParent(caller) || caller.membership?.memberId === audience.memberId,
        );
      case 'childViewers':
        return this.findByKey(audience.familyId).filter(({ caller }) =>
          audience.childIds.some((childId) => canViewChild(caller, childId)),
        );
    }
  }

  private findByKey(key: string): Subscriber[] {
    return this.subscribersByKey.get(key) ?? [];
  }
}
