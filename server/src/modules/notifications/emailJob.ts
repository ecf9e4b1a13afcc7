import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { defineQueuedJob } from '../../jobs/defineJob.js';
import { users } from '../auth/tables.js';

const contentSchema = z.object({ subject: z.string(), paragraphs: z.array(z.string()) });

export type EmailContent = z.output<typeof contentSchema>;

const selectRecipient = definePreparedQuery('select_email_recipient', (database) =>
  database
    .select({ email: users.email, language: users.language })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId'))),
);

/** The address is read when the job runs, and `content` names no person, so the queue holds no personal data. */
export const emailJob = defineQueuedJob({
  name: 'send_email',
  payloadSchema: z.object({ userId: z.string(), content: z.object({ tr: contentSchema, en: contentSchema }) }),
  async run({ database, mailer }, { userId, content }) {
    const [recipient] = await selectRecipient(database, { userId });
    if (recipient) await mailer.send({ to: recipient.email, ...content[recipient.language] });
  },
});
