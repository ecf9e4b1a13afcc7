import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { users } from './tables.js';

export async function findUserByEmail(
  database: Database,
  email: string,
): Promise<typeof users.$inferSelect | undefined> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  return user;
}
