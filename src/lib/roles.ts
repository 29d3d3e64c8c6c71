import type { Role } from '@/src/api/schema';

/** Ownership changes only through a transfer. */
export type AssignableRole = Exclude<Role, 'owner'>;

const ASSIGNABLE_ROLES: Record<Role, readonly AssignableRole[]> = {
  owner: ['manager', 'staff'],
  manager: ['staff'],
  staff: [],
};

/** The roles that a member with `role` can give to another member. */
export function getAssignableRoles(role: Role): readonly AssignableRole[] {
  return ASSIGNABLE_ROLES[role];
}

export function canManageTeam(role: Role): boolean {
  return getAssignableRoles(role).length > 0;
}

export function canChangeIntake(role: Role): boolean {
  return role !== 'staff';
}

/** Staff change availability only. */
export function canEditMenu(role: Role): boolean {
  return role !== 'staff';
}

export function canViewSales(role: Role): boolean {
  return role !== 'staff';
}
