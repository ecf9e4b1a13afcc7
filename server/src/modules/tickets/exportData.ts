import type { Database } from '../../db/database.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { listAllTickets } from './listTickets.js';
import type { Ticket } from './schemas.js';

/** Leaves the QR payload and the typed code out: an export gets shared, and either one admits its bearer. */
export async function exportTicketsData(
  database: Database,
  caller: UserCaller,
  now: Date,
): Promise<{ tickets: Omit<Ticket, 'qrPayload' | 'ticketCode'>[] }> {
  const allTickets = await listAllTickets(database, caller, now);
  return { tickets: allTickets.map(({ qrPayload: _qrPayload, ticketCode: _ticketCode, ...ticket }) => ticket) };
}
