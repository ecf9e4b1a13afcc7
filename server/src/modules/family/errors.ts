import type { ErrorDefinitions } from '../../common/ApiError.js';

export const familyErrors = {
  account_owner_protected: { status: 409, message: 'The account owner cannot be edited or removed' },
  child_limit_reached: { status: 409, message: 'The family has the maximum number of children' },
  adult_limit_reached: { status: 409, message: 'The family has the maximum number of adults and open invites' },
  wristband_in_use: { status: 409, message: 'wristbandCode is linked to another child' },
  wristband_not_linked: { status: 404, message: 'wristbandCode is not linked to a child' },
  invite_not_found: { status: 404, message: 'The invite code is unknown, used or revoked' },
  invite_expired: { status: 410, message: 'The invite has expired' },
  already_family_member: { status: 409, message: 'The user already belongs to the family of the invite' },
  family_has_other_members: { status: 409, message: "The user's current family has other members" },
  family_has_tickets: { status: 409, message: "The user's current family has valid tickets or a pending order" },
} satisfies ErrorDefinitions;
