import { MASTER_KINDS, masterFields, masterKeyColumns } from '@route-sales/core';

import { accountOf } from '@/features/records/data/accounts';

import type { Phone } from '../world/Phone';
import type { World } from '../world/World';
import type { Inspector } from '../world/files';
import { Violation } from './Violation';
import { describe, holdingsOf, stageOf } from './holdings';

const WAITS = `type = 'order' and status = 'finalized' and "closedReason" is null
  and not exists (select 1 from documents where "sourceDocumentId" = d.id and status = 'finalized')`;

function requireSame(what: string, phone: Phone, ours: string[], servers: string[]): void {
  const missing = servers.find((row) => !ours.includes(row));
  const extra = ours.find((row) => !servers.includes(row));
  if (missing || extra) {
    throw new Violation(
      missing ? 'lost' : 'other',
      `In ${what}, ${phone.name} has ${extra}, and the server ${missing}`,
    );
  }
}

function masterRows(inspector: Inspector, kind: (typeof MASTER_KINDS)[number]): string[] {
  const columns = masterFields(kind).filter((field: string) => field !== 'updatedAt');
  const query = `select "${columns.join('", "')}" from "${kind}" order by "${masterKeyColumns(kind).join('", "')}"`;
  return inspector.rows(query).map((row) => JSON.stringify(row));
}

async function requireSameOpenEntries({ server }: World, phone: Phone): Promise<void> {
  const amounts = (entries): string[] => entries.map(({ id, cents }) => `${id} ${cents}`);
  for (const { customerId, entries } of server.inspector.rows('select * from accounts')) {
    const open = await phone.context.database.read((db) => accountOf(db, customerId));
    requireSame(`the account of ${customerId}`, phone, amounts(open), amounts(JSON.parse(entries)));
  }
}

/** The phone holds nothing that the server does not, and can deliver every order that waits on its user's route. */
function requireSameHistory({ server, oracle }: World, phone: Phone): void {
  const { activity } = holdingsOf(phone.inspector);
  oracle.requireHeld(activity.values(), oracle.server, `${phone.name} has synced, but the server`);
  const onRoute = server.inspector.rows(
    `select d.id from documents d join customers c on c.id = "customerId" join users u on u."routeId" = c."routeId"
      where u.email = ? and ${WAITS}`,
    phone.email,
  );
  oracle.requireHeld(
    onRoute.map(({ id }) => oracle.server.activity.get(id)),
    { activity },
    phone.name,
  );
  const waiting = (inspector: Inspector): string[] =>
    inspector.rows(`select id from documents d where ${WAITS}`).map(({ id }) => id);
  const stale = waiting(phone.inspector).find((id) => !waiting(server.inspector).includes(id));
  if (stale) throw new Violation('lost', `${phone.name} would deliver ${describe(activity.get(stale))} again`);
  for (const record of activity.values()) {
    const latest = oracle.server.activity.get(record.id);
    if (record.kind !== 'day' && stageOf(record) < stageOf(latest)) {
      throw new Violation('lost', `${phone.name} has not heard of ${describe(latest)}`);
    }
  }
}

function requireSoundServer({ server: { inspector } }: World): void {
  const [twice] = inspector.rows('select code from items group by code having count(*) > 1');
  if (twice) throw new Violation('duplicated', `The server has item ${twice.code} twice`);
  const [unflagged] = inspector.rows(`select a.number from documents a join documents b using (type, number)
    where a.id != b.id and a.id not in (select "recordId" from flags)`);
  if (unflagged) throw new Violation('duplicated', `${unflagged.number} is repeated, and not flagged`);
}

/** Once the faults have stopped and everyone has synced. */
export async function checkConvergence(world: World): Promise<void> {
  requireSoundServer(world);
  for (const phone of world.phones) {
    const [unsent] = phone.inspector.rows(`select kind, id, state, error from outbox where state != 'synced'`);
    if (unsent) throw new Violation('lost', `${phone.name} cannot send ${JSON.stringify(unsent)}`);
    for (const kind of MASTER_KINDS) {
      requireSame(kind, phone, masterRows(phone.inspector, kind), masterRows(world.server.inspector, kind));
    }
    requireSameHistory(world, phone);
    await requireSameOpenEntries(world, phone);
  }
}
