import type { Child } from '@/helpers/family/members';

export type ChildWithBalance = Child & { balance: number };
