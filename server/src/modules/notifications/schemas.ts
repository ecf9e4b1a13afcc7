import { z } from 'zod';
import { createPageSchema } from '../../common/pagination.js';
import { instantSchema, localizedTextSchema } from '../../common/schemas.js';
import { NOTIFICATION_KINDS } from './tables.js';

const notificationKindSchema = z.enum(NOTIFICATION_KINDS).meta({ id: 'NotificationKind' });

export const messageSchema = z.object({
  kind: notificationKindSchema,
  title: localizedTextSchema,
  body: localizedTextSchema,
  link: z.string().nullable(),
  deduplicationKey: z.string(),
});

/** Title and body name no person, so they need no filtering for restricted adults and no erasure on deletion. */
export type Message = z.output<typeof messageSchema>;

const notificationSchema = z
  .object({
    id: z.string().meta({ description: 'A decimal number that increases with each notification' }),
    kind: notificationKindSchema,
    title: z.string(),
    body: z.string(),
    link: z.string().nullable().meta({ description: 'An app path, such as events/<id>' }),
    sentAt: instantSchema,
    readAt: instantSchema.nullable(),
  })
  .meta({ id: 'Notification' });

export const inboxSchema = createPageSchema('NotificationPage', notificationSchema)
  .safeExtend({ unreadCount: z.int() })
  .meta({ id: 'Inbox' });

export type Inbox = z.output<typeof inboxSchema>;

export const notificationParamsSchema = z.object({ id: z.string().regex(/^\d{1,15}$/, 'Expected a notification id') });

export const pushTokenSchema = z.object({ token: z.string().min(1).max(512) }).meta({ id: 'PushTokenRequest' });
