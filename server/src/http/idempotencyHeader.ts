import type { Request } from 'express';
import { z } from 'zod';
import type { IdempotentRequest } from '../common/idempotency.js';
import { parseInput } from '../common/parseInput.js';
import { hashSecret, hashWithKey } from '../common/secrets.js';
import type { Dependencies } from '../dependencies.js';
import type { ApiKeyCaller } from '../modules/api-keys/authenticateApiKey.js';
import type { UserCaller } from '../modules/auth/authenticateUser.js';

const keySchema = z.string().min(1).max(255);

export const idempotencyHeaderSchemas = {
  optional: z.object({ 'Idempotency-Key': keySchema.optional() }),
  required: z.object({ 'Idempotency-Key': keySchema }),
};

export type IdempotencyMode = keyof typeof idempotencyHeaderSchemas;

/** `input` is the validated input, so key order and whitespace in the JSON body do not affect the request hash. */
export function readIdempotentRequest(
  dependencies: Dependencies,
  request: Request,
  { mode, caller, input }: { mode: IdempotencyMode; caller: UserCaller | ApiKeyCaller; input: unknown },
): IdempotentRequest | null {
  const schema: z.ZodType<{ 'Idempotency-Key'?: string }> = idempotencyHeaderSchemas[mode];
  const key = parseInput(schema, { 'Idempotency-Key': request.get('Idempotency-Key') })['Idempotency-Key'];
  if (key === undefined) return null;

  return {
    callerId: 'userId' in caller ? caller.userId : caller.apiKeyId,
    keyHash: hashSecret(key),
    requestHash: hashWithKey(dependencies.configuration.HASH_SECRET, JSON.stringify(input)),
    createdAt: dependencies.clock.now(),
  };
}
