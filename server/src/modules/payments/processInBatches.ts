import { addSeconds } from 'date-fns/addSeconds';
import type { Dependencies } from '../../dependencies.js';

const BATCH_SIZE = 5;
/** While the processor hangs, longer runs would overlap and occupy every worker of the job queue. */
const TIME_LIMIT_SECONDS = 20;

export const MAX_ROWS_PER_RUN = 1000;

/**
 * For scheduled jobs that call the processor. A row that fails is logged, so it cannot block the others. The next run
 * takes it again, along with the rows that were not started within `TIME_LIMIT_SECONDS`.
 */
export async function processInBatches<Row extends { id: string }>(
  { clock, logger }: Dependencies,
  rows: Row[],
  processRow: (row: Row) => Promise<void>,
): Promise<void> {
  const deadline = addSeconds(clock.now(), TIME_LIMIT_SECONDS);
  for (let index = 0; index < rows.length && clock.now() < deadline; index += BATCH_SIZE) {
    const batch = rows.slice(index, index + BATCH_SIZE);
    await Promise.all(
      batch.map((row) =>
        processRow(row).catch((error: unknown) => logger.error({ error, rowId: row.id }, 'Processing a row failed')),
      ),
    );
  }
}
