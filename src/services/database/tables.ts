import type {
  ActivityRecords,
  DocumentType,
  DownloadSource,
  LedgerEntry,
  MasterRecords,
  Printer,
  RecordKind,
  User,
} from '@route-sales/core';
import type { Generated } from 'kysely';

/** Seeded or practice data, which never uploads and which the wipe removes. */
interface Sampled {
  isSample: Generated<boolean>;
}

interface Searchable {
  /** Folded text that starts with the name, so it also sorts by name. */
  search: string;
}

export type Mode = 'standalone' | 'synced' | 'sample';

/** Where an unfinished download goes on from. With `since` alone, it has yet to start. */
export interface DownloadCursor {
  since: number;
  after?: number;
  began?: number;
  routes?: string[];
  newRoutes?: string[];
  /** Rows so far, and in all. */
  done?: number;
  total?: number;
}

/** The single row about this installation. */
export interface DeviceRow {
  /** Null until first-run setup is done. */
  mode: Mode | null;
  installationId: string | null;
  /** The first installation id that this database had, which a copy of it keeps. */
  originId: string | null;
  prefix: string;
  nextOrderNo: number;
  nextInvoiceNo: number;
  nextReturnNo: number;
  /** The local admin, or the last user who signed in. */
  user: User | null;
  premium: boolean;
  cardReader: string | null;
  hostUrl: string | null;
  cableUrl: string | null;
  hostCompanyId: string | null;
  licenseKey: string | null;
  licenseValidUntil: string | null;
  /** The server's timestamp of the last completed download. */
  since: number;
  syncToken: string | null;
  /** The routes whose history has been downloaded. */
  historyRouteIds: string[];
  downloadCursor: DownloadCursor | null;
  /** Counts edits to master data, which have no revision of their own. */
  editCount: number;
}

export type SyncState = 'pending' | 'synced' | 'failed' | 'practice';

/** One row for every record written on this device. It stays after upload, to be sent again to a restored server. */
export interface OutboxRow {
  kind: RecordKind;
  id: string;
  revision: number;
  state: SyncState;
  error: string | null;
  /** True once the server has acknowledged any revision. */
  reachedHost: Generated<boolean>;
  /** For master data: `since` when the edit was made, which tells the server what the user had seen. */
  editedSince: number;
  /** Written in standalone mode, before this device joined a host. */
  beforeJoin: Generated<boolean>;
}

/** The postings of one of this device's own documents or payments, and what the server's account counts of them. */
export interface LedgerRow {
  id: string;
  customerId: string;
  entries: LedgerEntry[];
  counted: Generated<LedgerEntry[]>;
  effectCents: number;
  countedCents: Generated<number>;
}

export interface DraftRow {
  /** Becomes the document's id, so finalizing twice finds the first result. */
  id: string;
  type: DocumentType;
  customerId: string;
  sourceDocumentId: string | null;
  updatedAt: string;
  /** Its shape belongs to the documents feature. */
  body: unknown;
}

export interface PreferencesRow {
  userId: string;
  showPrices: boolean;
  allowPriceOverride: boolean;
  requireSignature: boolean;
  defaultDocType: 'order' | 'invoice';
  hideCard: boolean;
}

export interface SyncLogRow {
  id: string;
  startedAt: string;
  finishedAt: string;
  direction: 'up' | 'down';
  records: number;
  ok: boolean;
  message: string;
}

export interface Tables {
  device: DeviceRow;
  company: MasterRecords['company'] & Sampled;
  logo: MasterRecords['logo'] & Sampled;
  routes: MasterRecords['routes'] & Sampled;
  priceLevels: MasterRecords['priceLevels'] & Sampled;
  customers: MasterRecords['customers'] & Sampled & Searchable;
  items: MasterRecords['items'] &
    Sampled &
    Searchable & { codeKey: string; barcodeKey: string | null; barcodeAltKey: string | null };
  levelPrices: MasterRecords['levelPrices'] & Sampled;
  customerPrices: MasterRecords['customerPrices'] & Sampled;
  routeDays: ActivityRecords['routeDays'] & Sampled;
  documents: ActivityRecords['documents'] & Sampled;
  payments: ActivityRecords['payments'] & Sampled;
  drafts: DraftRow;
  /** The server's figure for each customer, as last downloaded. */
  accounts: { customerId: string; balanceCents: number; entries: LedgerEntry[] };
  ledger: LedgerRow;
  outbox: OutboxRow;
  /** Pages of an unfinished download. Only the sync engine reads them. */
  stagedChanges: { position: Generated<number>; source: DownloadSource; columns: string };
  /** The server's short numbers for customers and items, which downloaded prices refer to. */
  serials: { serial: number; id: string };
  syncLog: SyncLogRow;
  preferences: PreferencesRow;
  printers: Printer;
  /** Documents, payments and days that have been printed or sent, so that the next one says COPY. */
  printed: { id: string };
}
