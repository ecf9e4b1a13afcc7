import { and, eq, gt } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import { orders } from '../orders/tables.js';
import { sessions } from '../sessions/tables.js';
import { tickets } from './tables.js';
import { generateTicketSecrets } from './ticketSecrets.js';

function listValidTickets(database: Database, familyId: string, now: Date): Promise<{ id: string }[]> {
  return database
    .select({ id: tickets.id })
    .from(tickets)
    .innerJoin(orders, eq(orders.id, tickets.orderId))
    .innerJoin(sessions, eq(sessions.id, orders.sessionId))
    .where(and(eq(orders.familyId, familyId), eq(tickets.status, 'valid'), gt(sessions.endsAt, now)))
    .orderBy(tickets.orderId, tickets.seatIndex);
}

export async function countValidTickets(database: Database, familyId: string, now: Date): Promise<number> {
  const validTickets = await listValidTickets(database, familyId, now);
  return validTickets.length;
}

/** Replaces the QR payloads and typed codes of the family's valid tickets, and returns the number of tickets. */
export async function rotateTicketSecrets(transaction: Transaction, familyId: string, now: Date): Promise<number> {
  const validTickets = await listValidTickets(transaction, familyId, now);
  for (const { id } of validTickets) {
    await transaction.update(tickets).set(generateTicketSecrets()).where(eq(tickets.id, id));
  }
  if (validTickets.length > 0) await publishUpdate(transaction, { type: 'family', familyId }, ['tickets']);
  return validTickets.length;
}
