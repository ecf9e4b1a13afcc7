import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { members } from '../family/tables.js';
import type { Holder, OrderLine } from '../orders/tables.js';
import { tickets } from './tables.js';
import { generateTicketSecrets } from './ticketSecrets.js';

/** The subquery gives no holder to the ticket of a member who was removed during the payment. */
const insertTickets = definePreparedQuery('insert_tickets', (database) =>
  database.insert(tickets).select(sql`
    SELECT gen_random_uuid(), ${sql.placeholder('orderId')}::uuid, "seatIndex",
      (SELECT id FROM ${members} WHERE id = "memberId" FOR KEY SHARE),
      kind, "minAge", "maxAge", "qrPayload", code, 'valid', NULL
    FROM json_to_recordset(${sql.placeholder('seats')}) AS seats(
      "seatIndex" integer, "memberId" uuid, kind text, "minAge" integer, "maxAge" integer, "qrPayload" text, code text)`),
);

export async function issueTickets(
  transaction: Transaction,
  order: { id: string; lines: OrderLine[]; holdersByLine: Holder[][] },
): Promise<void> {
  const seats = order.lines
    .flatMap(({ kind, minAge, maxAge, qty }, lineIndex) =>
      Array.from({ length: qty }, (_value, index) => {
        return { kind, minAge, maxAge, memberId: order.holdersByLine[lineIndex]?.[index]?.memberId };
      }),
    )
    .map((seat, seatIndex) => ({ ...seat, seatIndex, ...generateTicketSecrets() }));
  await insertTickets(transaction, { orderId: order.id, seats: JSON.stringify(seats) });
}
