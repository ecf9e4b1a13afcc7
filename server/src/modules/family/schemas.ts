import { z } from 'zod';
import {
  createListSchema,
  dateSchema,
  idSchema,
  instantSchema,
  liraSchema,
  personNameSchema,
  typedCodeSchema,
} from '../../common/schemas.js';
import { ADULT_AVATAR_IDS } from '../auth/tables.js';
import { MAX_CHILD_COUNT } from './limits.js';
import { ADULT_ROLES, CHILD_AVATAR_IDS, MEMBER_ROLES } from './tables.js';

export const wristbandCodeSchema = typedCodeSchema.regex(/^[A-Z0-9]{2,32}$/, 'Expected 2 to 32 letters and digits');

export const childAvatarIdSchema = z.enum(CHILD_AVATAR_IDS).meta({ id: 'ChildAvatarId' });

const adultRoleSchema = z.enum(ADULT_ROLES).meta({ id: 'AdultRole' });
const childIdsSchema = z.array(idSchema).max(MAX_CHILD_COUNT);
const spendLimitSchema = liraSchema.nullable().meta({ description: 'Lira. Null means no limit; 0 blocks spending' });

export const memberSchema = z
  .object({
    id: idSchema,
    familyId: idSchema,
    userId: idSchema.nullable(),
    role: z.enum(MEMBER_ROLES).meta({ id: 'MemberRole' }),
    name: z.string(),
    avatarId: z.enum([...CHILD_AVATAR_IDS, ...ADULT_AVATAR_IDS]).meta({ id: 'MemberAvatarId' }),
    birthDate: dateSchema.nullable(),
    wristbandCode: z.string().nullable(),
    wristbandReleasedAt: instantSchema.nullable(),
    spendLimitDaily: spendLimitSchema,
    spentTodayTRY: z.number().nullable().meta({
      description: "Null for a child. An adult receives null here and in spendLimitDaily for everyone else's row",
    }),
    canViewChildIds: childIdsSchema,
    isAccountOwner: z.boolean(),
    isCurrentUser: z.boolean(),
  })
  .meta({ id: 'Member' });

export type Member = z.output<typeof memberSchema>;

export const memberListSchema = createListSchema('MemberList', memberSchema);

const childFields = {
  name: personNameSchema,
  birthDate: dateSchema,
  wristbandCode: wristbandCodeSchema.nullable().optional(),
  avatarId: childAvatarIdSchema.optional(),
};

const permissionFields = {
  role: adultRoleSchema,
  spendLimitDaily: spendLimitSchema.optional(),
  canViewChildIds: childIdsSchema.optional(),
};

export const CHILD_FIELD_NAMES = Object.keys(childFields);
export const PERMISSION_FIELD_NAMES = Object.keys(permissionFields);

export type PermissionsRequest = z.output<z.ZodObject<typeof permissionFields>>;

export const createChildSchema = z.object(childFields).meta({ id: 'CreateChildRequest' });

export type CreateChildRequest = z.output<typeof createChildSchema>;

export const updateMemberSchema = z
  .object({ ...childFields, ...permissionFields })
  .partial()
  .meta({ id: 'UpdateMemberRequest' });

export type UpdateMemberRequest = z.output<typeof updateMemberSchema>;

export const removeMemberQuerySchema = z.object({
  balanceTargetMemberId: idSchema.optional().meta({ description: "The sibling who receives the child's balance" }),
});

export const inviteSchema = z
  .object({
    id: idSchema,
    code: z.string(),
    name: z.string().nullable(),
    role: adultRoleSchema,
    spendLimitDaily: spendLimitSchema,
    canViewChildIds: childIdsSchema,
    expiresAt: instantSchema,
  })
  .meta({ id: 'Invite' });

export type Invite = z.output<typeof inviteSchema>;

export const inviteListSchema = createListSchema('InviteList', inviteSchema);

export const createInviteSchema = z
  .object({ name: personNameSchema.optional(), ...permissionFields })
  .meta({ id: 'CreateInviteRequest' });

export type CreateInviteRequest = z.output<typeof createInviteSchema>;

export const acceptInviteSchema = z.object({ code: typedCodeSchema }).meta({ id: 'AcceptInviteRequest' });

export const wristbandParamsSchema = z.object({ code: wristbandCodeSchema });
