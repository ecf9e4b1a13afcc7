import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';

export const UPDATE_CHANNEL = 'live_updates';

/** Database triggers notify this channel with a user id when that user's tokens or membership change. */
export const ACCESS_CHANNEL = 'access_changes';

/** The resources that the app refetches. A stream carries these names only, never the data. */
export type Topic =
  | 'me'
  | 'members'
  | 'wallets'
  | 'tickets'
  | 'orders'
  | 'paymentMethods'
  | 'purchases'
  | 'plan'
  | 'notifications'
  | 'catalog';

export type Audience =
  | { type: 'everyone' }
  | { type: 'user'; userId: string }
  | { type: 'family'; familyId: string }
  /** The parents, and the adult with `memberId` if one is given. */
  | { type: 'parents'; familyId: string; memberId?: string }
  /** The members who may see at least one of the children. */
  | { type: 'childViewers'; familyId: string; childIds: string[] };

export interface LiveUpdate {
  audience: Audience;
  topics: Topic[];
}

const notifyListeners = definePreparedQuery('notify_live_update', (database) =>
  database.select({ result: sql`1` }).from(sql`pg_notify(${UPDATE_CHANNEL}, ${sql.placeholder('payload')})`),
);

/** Inside a transaction, PostgreSQL delivers the update to every instance at commit, and never after a rollback. */
export async function publishUpdate(database: Database, audience: Audience, topics: Topic[]): Promise<void> {
  const update: LiveUpdate = { audience, topics };
  await notifyListeners(database, { payload: JSON.stringify(update) });
}
