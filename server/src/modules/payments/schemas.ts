import { z } from 'zod';
import { createListSchema, idSchema, instantSchema } from '../../common/schemas.js';

/** Has no component id: OpenAPI 3.0 cannot make a `$ref` nullable, and most uses of this schema are. */
export const cardSchema = z.object({
  brand: z.string().meta({ description: 'A display name, such as Visa' }),
  last4: z.string(),
});

const paymentMethodSchema = z
  .object({
    id: idSchema,
    ...cardSchema.shape,
    isDefault: z.boolean().meta({ description: 'Purchases in the venue are charged to the default card' }),
    createdAt: instantSchema,
  })
  .meta({ id: 'PaymentMethod' });

export const paymentMethodListSchema = createListSchema('PaymentMethodList', paymentMethodSchema);

export const cardVerificationSchema = z
  .object({
    id: idSchema,
    status: z.enum(['pending', 'saved', 'failed']),
    paymentUrl: z.string().meta({ description: "The processor's hosted form" }),
  })
  .meta({ id: 'CardVerification' });

export const callbackQuerySchema = z.object({ reference: idSchema, signature: z.string().max(100) });

export type PaymentMethod = z.output<typeof paymentMethodSchema>;
export type CardVerification = z.output<typeof cardVerificationSchema>;
