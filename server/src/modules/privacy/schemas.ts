import { z } from 'zod';
import { dateSchema, instantSchema, languageSchema } from '../../common/schemas.js';
import { emailCodeSchema, passwordSchema, requireOneCredential } from '../auth/credentialSchemas.js';
import { userSchema } from '../profile/schemas.js';

const legalDocumentIdSchema = z.enum(['terms', 'privacy']).meta({ id: 'LegalDocumentId' });

export const legalDocumentParamsSchema = z.object({ id: legalDocumentIdSchema });

export const legalDocumentQuerySchema = z.object({ language: languageSchema });

export const legalDocumentSchema = z
  .object({
    title: z.string(),
    version: dateSchema,
    sections: z.array(z.object({ heading: z.string(), paragraphs: z.array(z.string()) })),
  })
  .meta({ id: 'LegalDocument' });

export const deletionRequestSchema = z
  .object({ password: passwordSchema.optional(), code: emailCodeSchema.optional() })
  .transform(requireOneCredential)
  .meta({ id: 'DeleteMeRequest', description: 'Takes either password or code' });

const personSchema = z.object({ name: z.string(), avatarId: z.string() }).meta({ id: 'DeletionSummaryPerson' });

export const deletionSummarySchema = z
  .object({
    scope: z.enum(['account', 'membership', 'family']).meta({
      id: 'DeletionScope',
      description: 'account: no family; membership: the family stays; family: the account owner deletes it',
    }),
    children: z.array(personSchema),
    otherAdults: z.array(personSchema),
    forfeitedTicketCount: z.int().meta({ description: 'Unused tickets that are voided without a refund' }),
    refundedTicketCount: z.int().meta({ description: 'Unused tickets that another parent paid for' }),
    savedCardCount: z.int(),
  })
  .meta({ id: 'DeletionSummary' });

export const dataExportSchema = z
  .looseObject({ exportedAt: instantSchema, user: userSchema })
  .meta({ id: 'DataExport', description: 'Has one more property per kind of record; see docs/privacy.md' });

export type LegalDocumentId = z.output<typeof legalDocumentIdSchema>;
export type LegalDocument = z.output<typeof legalDocumentSchema>;
export type DeletionSummary = z.output<typeof deletionSummarySchema>;
export type DataExport = z.output<typeof dataExportSchema>;
