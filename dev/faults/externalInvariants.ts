import type { Backend } from '../backend';
import { runSql } from '../databases';

const SELECT_SALES_SQL = `
  SELECT accepted_payment_id AS payment_id, total_kurus AS amount_kurus
    FROM orders JOIN charges ON charges.id = charge_id WHERE orders.status = 'paid'
  UNION ALL
  SELECT accepted_payment_id, purchases.amount_kurus
    FROM purchases JOIN charges ON charges.id = charge_id WHERE purchases.status = 'captured'`;

const SELECT_LOST_IDS_SQL = `
  SELECT unnest($1::uuid[]) AS id
  EXCEPT SELECT id FROM orders WHERE status IN ('paid', 'refunded')
  EXCEPT SELECT id FROM purchases WHERE status IN ('captured', 'refunded')
  EXCEPT SELECT posting_id FROM currency_transactions`;

/** Compares the database with the processor's own records: each payment has exactly one sale or one refund. */
export async function findProcessorMismatches({ databaseUrl, processor }: Backend): Promise<string[]> {
  const sales = await runSql<{ payment_id: string; amount_kurus: number }>(databaseUrl, SELECT_SALES_SQL);
  const savedCardCharges = await runSql<{ id: string }>(
    databaseUrl,
    "SELECT id FROM charges WHERE method = 'saved_card'",
  );
  const problems: string[] = [];

  for (const sale of sales) {
    const payment = processor.findPayment(sale.payment_id);
    if (payment?.status !== 'succeeded' || payment.amountKurus !== sale.amount_kurus) {
      problems.push(`A sale of amountKurus=${sale.amount_kurus} has no matching paymentId=${sale.payment_id}`);
    }
  }
  for (const { id, refundCount, status } of processor.listPayments()) {
    const saleCount = sales.filter((sale) => sale.payment_id === id).length;
    if (status === 'succeeded' && saleCount + refundCount !== 1) {
      problems.push(`paymentId=${id} has saleCount=${saleCount} and refundCount=${refundCount}`);
    }
  }
  for (const { id } of savedCardCharges) {
    if (processor.listPayments(id).length > 1) problems.push(`chargeId=${id} was sent more than once`);
  }
  return problems;
}

/** Compares the database with what its clients were told. */
export async function findLostWrites({ databaseUrl }: Backend, acknowledgedIds: Set<string>): Promise<string[]> {
  const rows = await runSql<{ id: string }>(databaseUrl, SELECT_LOST_IDS_SQL, [[...acknowledgedIds]]);
  return rows.map(({ id }) => `id=${id} was acknowledged but is not stored`);
}
