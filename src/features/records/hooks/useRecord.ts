import { type MasterKind, mayCreate } from '@route-sales/core';

import { type Loadable, useStored } from '@/hooks/useStored';

import { type NamedKind, type Stored, findRecord } from '../data/masterEdits';
import { useRole } from './useFieldLocks';

/** Null without an id, and for a record that has been deleted. */
export function useRecord<Kind extends NamedKind>(kind: Kind, id: string | undefined): Loadable<Stored<Kind> | null> {
  return useStored(findRecord<Kind>, kind, id ?? null);
}

export function useMayCreate(kind: MasterKind): boolean {
  return mayCreate(useRole(), kind);
}
