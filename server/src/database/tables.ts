import type {
  ActivityRecords,
  AliasKind,
  LedgerEntry,
  MasterKind,
  MasterRecords,
  RecordKind,
  User,
} from '@route-sales/core';
import type { Generated } from 'kysely';

import type { AccountingTables } from '../accounting/tables';

/** When the row last changed, on the server's clock. No two rows share a stamp. */
interface Stamped {
  stamp: number;
}

export interface Edited extends Stamped {
  /** The device whose edit this is, or null for the office and the accounting system. */
  editedBy: string | null;
  editRevision: number;
}

interface Numbered {
  /** A short stand-in for the id, which keeps downloaded prices small. */
  serial: number;
}

export interface Uploaded extends Stamped {
  /** The device that made the record. */
  deviceId: string;
  receivedAt: string;
  /** Made in standalone mode, before the device joined this server. */
  beforeJoin: boolean;
}

interface Routed {
  /** The customer's route, which decides who downloads the record. `NO_ROUTE` for none. */
  historyRouteId: string;
  /** The device that made the latest change, and so needs no copy of it. */
  editedBy: string | null;
}

export interface DeviceRow {
  id: string;
  /** Known only to the installation, and never sent to anyone else. */
  installationId: string;
  /** The installation whose database this one was copied from, or its own. */
  originId: string | null;
  prefix: string;
  /** The last user who signed in on it. */
  userId: string;
  registeredAt: string;
  lastSyncAt: string | null;
  active: Generated<boolean>;
}

/** Something that the office should look at, on a record that was accepted. */
export interface FlagRow {
  kind: RecordKind;
  recordId: string;
  code: string;
  message: string;
  raisedAt: string;
}

/** A record that the server had to reject, kept as it was sent. */
export interface QuarantineRow {
  kind: RecordKind;
  id: string;
  revision: number;
  deviceId: string;
  /** The uploaded entry, as JSON text. */
  sent: string;
  reason: string;
  state: 'held' | 'accepted' | 'dismissed';
  receivedAt: string;
}

export interface Tables extends AccountingTables {
  /** The single row that every writer locks until it commits. */
  host: { companyId: string; stamp: number; serial: number };
  users: User & { passwordHash: string; active: Generated<boolean> };
  sessions: { tokenHash: string; userId: string; deviceId: string | null; expiresAt: string };
  licenses: { key: string; validUntil: string; premium: boolean };
  devices: DeviceRow;
  syncTokens: { deviceId: string; token: string; issuedAt: string; stamp: Generated<number> };

  company: MasterRecords['company'] & Edited;
  logo: MasterRecords['logo'] & Edited;
  routes: MasterRecords['routes'] & Edited;
  priceLevels: MasterRecords['priceLevels'] & Edited;
  customers: MasterRecords['customers'] & Edited & Numbered;
  items: MasterRecords['items'] & Edited & Numbered & { codeKey: string };
  levelPrices: MasterRecords['levelPrices'] & Edited;
  customerPrices: MasterRecords['customerPrices'] & Edited;
  removals: { kind: MasterKind; id: string } & Edited;
  /** An id that a device made for a record which the server already had under `targetId`. */
  aliases: { kind: AliasKind; id: string; targetId: string } & Stamped;

  routeDays: ActivityRecords['routeDays'] & Uploaded;
  documents: ActivityRecords['documents'] & Uploaded & Routed;
  payments: ActivityRecords['payments'] & Uploaded & Routed;
  /** A customer without a row owes its opening balance. */
  accounts: { customerId: string; balanceCents: number; entries: LedgerEntry[] } & Stamped;
  /** What the customer's account counts for a document or payment, for each device that has uploaded it. */
  receipts: { id: string; deviceId: string; counted: LedgerEntry[] } & Stamped;
  flags: FlagRow;
  quarantine: QuarantineRow;
}
