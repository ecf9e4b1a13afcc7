import type { ErrorDefinitions } from '../../common/ApiError.js';

export const planErrors = {
  plan_version_conflict: { status: 409, message: 'The plan has changed since the given version' },
  plan_read_only: { status: 422, message: 'The plan of a past date is read-only' },
  plan_date_too_far: { status: 422, message: 'The date is too far ahead to be planned' },
  plan_item_limit_reached: { status: 422, message: 'The upcoming plans hold the maximum number of items' },
  plan_item_unavailable: { status: 422, message: 'The activity or event is not offered on this date' },
} satisfies ErrorDefinitions;
