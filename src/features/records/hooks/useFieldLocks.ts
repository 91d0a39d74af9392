import { type MasterKind, type MasterRecords, type User, fieldLock } from '@route-sales/core';

import { useDevice } from '@/hooks/useDevice';

export function useRole(): User['role'] {
  return useDevice().user?.role ?? 'driver';
}

/** Props for a field: read-only, with the reason in place of its usual hint, when the user may not change it. */
export type FieldLocks<Kind extends MasterKind> = (
  field: keyof MasterRecords[Kind],
  usualHint?: string,
) => { readOnly: boolean; hint: string | undefined };

/** Nothing is locked on a record that is being added. */
export function useFieldLocks<Kind extends MasterKind>(
  kind: Kind,
  record: MasterRecords[Kind] | null,
): FieldLocks<Kind> {
  const role = useRole();
  return (field, usualHint) => {
    const lock = record && fieldLock(role, kind, record, field);
    return { readOnly: lock !== null, hint: lock ?? usualHint };
  };
}
