import type { MasterKind, MasterRecords } from './master';
import type { User } from './user';

type FieldsByKind = { [Kind in MasterKind]?: readonly (keyof MasterRecords[Kind])[] };

/** Drivers may add customers and items. On one that exists, they may correct only these. */
const DRIVER_FIELDS: FieldsByKind = {
  customers: ['name', 'address', 'lat', 'lng', 'email', 'phone'],
  items: ['barcode'],
};

/** Once a record is linked, the accounting system's value for these replaces any other. */
const ACCOUNTING_FIELDS: FieldsByKind = {
  priceLevels: ['name', 'percentAdjust', 'active'],
  customers: [
    'name',
    'address',
    'email',
    'phone',
    'priceLevelId',
    'terms',
    'termsDays',
    'creditLimitCents',
    'openingBalanceCents',
    'taxable',
    'taxRates',
    'active',
  ],
  items: ['code', 'name', 'basePrice', 'taxable', 'active'],
};

export const ADMIN_ONLY = 'Only an admin can change this';
export const ACCOUNTING_OWNED = 'Change this in the accounting system';

export function mayCreate(role: User['role'], kind: MasterKind): boolean {
  return role === 'admin' || kind in DRIVER_FIELDS;
}

/** Why this user cannot change a field of an existing record, or null when they can. */
export function fieldLock<Kind extends MasterKind>(
  role: User['role'],
  kind: Kind,
  record: MasterRecords[Kind],
  field: keyof MasterRecords[Kind],
): string | null {
  const linked = 'externalRef' in record && record.externalRef !== null;
  if (linked && ACCOUNTING_FIELDS[kind]?.includes(field)) return ACCOUNTING_OWNED;
  return role === 'admin' || DRIVER_FIELDS[kind]?.includes(field) ? null : ADMIN_ONLY;
}
