import type { Logger } from '../../common/logger.js';

const BATCH_SIZE = 5;

/** For scheduled jobs. A row that fails is logged and left for the next run, so it cannot block the others. */
export async function processInBatches<Row extends { id: string }>(
  logger: Logger,
  rows: Row[],
  processRow: (row: Row) => Promise<void>,
): Promise<void> {
  for (let index = 0; index < rows.length; index += BATCH_SIZE) {
    const batch = rows.slice(index, index + BATCH_SIZE);
    await Promise.all(
      batch.map((row) =>
        processRow(row).catch((error: unknown) => logger.error({ error, rowId: row.id }, 'Processing a row failed')),
      ),
    );
  }
}
