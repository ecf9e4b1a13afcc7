import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { UserCaller } from './authenticateUser.js';
import { accessTokens, consentRecords } from './tables.js';

interface AuthData {
  consentRecords: Pick<typeof consentRecords.$inferSelect, 'purpose' | 'isGranted' | 'textVersion' | 'recordedAt'>[];
  signIns: Pick<typeof accessTokens.$inferSelect, 'createdAt' | 'lastUsedAt' | 'pushToken'>[];
}

export async function exportAuthData(database: Database, { userId }: UserCaller): Promise<AuthData> {
  const { purpose, isGranted, textVersion, recordedAt } = consentRecords;
  const { createdAt, lastUsedAt, pushToken } = accessTokens;
  return {
    consentRecords: await database
      .select({ purpose, isGranted, textVersion, recordedAt })
      .from(consentRecords)
      .where(eq(consentRecords.userId, userId))
      .orderBy(consentRecords.sequenceNumber),
    signIns: await database
      .select({ createdAt, lastUsedAt, pushToken })
      .from(accessTokens)
      .where(eq(accessTokens.userId, userId))
      .orderBy(createdAt),
  };
}
