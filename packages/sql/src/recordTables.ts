/**
 * The columns that both first migrations give each record table, in SQL that SQLite and PostgreSQL share.
 * Released databases were built from this: a later change is a new migration, never an edit here.
 */
export const FIRST_RECORD_COLUMNS = {
  company: `id text primary key, name text not null, address text not null, phone text, email text,
    "taxRate" text not null, "lockedPriceOverride" integer, "lockedRequireSignature" integer`,
  logo: `id text primary key, image text not null`,
  routes: `id text primary key, name text not null, active integer not null`,
  priceLevels: `id text primary key, "externalRef" text, name text not null, "percentAdjust" text not null,
    active integer not null`,
  customers: `id text primary key, "externalRef" text, code text, name text not null, address text not null,
    lat double precision, lng double precision, email text, phone text, "routeId" text, "stopOrder" integer not null,
    "priceLevelId" text, terms text not null, "termsDays" integer not null, "creditLimitCents" bigint not null,
    "openingBalanceCents" bigint not null, taxable integer not null, "taxRates" text, active integer not null,
    "updatedAt" text not null`,
  items: `id text primary key, "externalRef" text, code text not null, barcode text, name text not null, category text,
    "basePrice" text not null, taxable integer not null, active integer not null, "updatedAt" text not null`,
  levelPrices: `"priceLevelId" text not null, "itemId" text not null, price text not null,
    primary key ("priceLevelId", "itemId")`,
  customerPrices: `"customerId" text not null, "itemId" text not null, price text not null,
    primary key ("customerId", "itemId")`,
  routeDays: `id text primary key, revision integer not null, "routeId" text, "userId" text not null,
    "openedAt" text not null, "localDate" text not null, "openingCashCents" bigint not null, status text not null,
    settlement text, stops text not null`,
  // The long columns come last, so that a list never reads past them.
  documents: `id text primary key, revision integer not null, type text not null, number text not null,
    status text not null, "customerId" text not null references customers (id) deferrable initially deferred,
    "customerName" text not null, "customerAddress" text not null, "routeDayId" text not null, "userId" text not null,
    "createdAt" text not null, "localDate" text not null, terms text not null, "dueDate" text not null,
    "sourceDocumentId" text, "closedReason" text, "poNumber" text, note text, "taxRates" text not null,
    "subtotalCents" bigint not null, "taxCents" bigint not null, "totalCents" bigint not null,
    lines text not null, signature text`,
  payments: `id text primary key, revision integer not null,
    "customerId" text not null references customers (id) deferrable initially deferred, "documentId" text,
    "routeDayId" text not null, "userId" text not null, "createdAt" text not null, "localDate" text not null,
    method text not null, status text not null, "amountCents" bigint not null, "tenderedCents" bigint,
    "checkNo" text, "cardRef" text, "reversesPaymentId" text, allocations text not null`,
};
