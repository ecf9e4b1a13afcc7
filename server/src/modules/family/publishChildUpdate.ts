import type { Database } from '../../db/database.js';
import { publishUpdate, type Topic } from '../live-updates/liveUpdate.js';

/** Reaches only the members who may see the child. */
export async function publishChildUpdate(
  database: Database,
  child: { id: string; familyId: string },
  topics: Topic[],
): Promise<void> {
  await publishUpdate(database, { type: 'childViewers', familyId: child.familyId, childIds: [child.id] }, topics);
}
