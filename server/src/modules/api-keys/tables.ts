import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';

export const API_KEY_SCOPES = ['gate', 'station', 'point-of-sale', 'back-office'] as const;

export type ApiKeyScope = (typeof API_KEY_SCOPES)[number];

export const apiKeys = pgTable('api_keys', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  keyHash: text().notNull().unique(),
  scopes: text({ enum: API_KEY_SCOPES }).array().notNull(),
  createdAt: instant().notNull(),
  revokedAt: instant(),
});
