import { RuleError } from '@route-sales/core';

import { signIn } from '@/features/auth/data/signIn';
import { runSync } from '@/features/sync/data/runSync';

import { Violation } from '../oracle/Violation';
import { type Call, Conversation } from '../world/Conversation';
import { HOST_URL, type Phone } from '../world/Phone';
import type { Reply, Request } from '../world/Server';
import type { World } from '../world/World';
import { PASSWORD } from '../world/templates';

const NO_SIGNAL = new Error('Network Error');
const CALLS_IN_A_SYNC = 500;

const pathOf = ({ url }: Request): string => url.split('?')[0];

/** Null if the server lost power before it could answer. */
export async function serve(world: World, request: Request): Promise<Reply | null> {
  const { server, oracle } = world;
  const reply = await server.answer(world.sabotage(request, world));
  if (!server.fuse.blown && (reply.status >= 500 || reply.status === 400)) {
    throw new Violation(
      'other',
      `${pathOf(request)} got ${reply.status}: ${reply.status === 400 ? reply.body : server.lastLogged}`,
    );
  }
  oracle.checkServer('device');
  return server.fuse.blown ? null : reply;
}

async function sendRequest(world: World, phone: Phone, call: Call<Request, Reply>): Promise<void> {
  const { random, server, oracle } = world;
  const { request } = call;
  const about = `${phone.name} ${pathOf(request)}`;
  const fault = random.chance(world.faultRate)
    ? random.pick(['lost', 'lost', 'delayed', 'twice', 'twice', 'crash'])
    : null;
  if (request.method === 'POST' && (fault === 'delayed' || random.chance(0.3))) world.strays.push(request);
  if (fault === 'lost' || fault === 'delayed') {
    world.fault(`${fault} request`, about);
    return phone.conversation.finish(call, NO_SIGNAL);
  }
  if (fault === 'twice') {
    world.fault('duplicated request', about);
    await serve(world, request);
  }
  if (fault === 'crash') server.fuse.blowAfter(random.between(0, 25));
  const reply = await serve(world, request);
  if (fault === 'crash') {
    world.fault('server crash', `${about} ${reply ? 'after' : 'before'} its commit`);
    await server.restart();
    return phone.conversation.finish(call, NO_SIGNAL);
  }
  world.note(`${about} is answered ${reply.status}`);
  call.reply = reply;
  if (pathOf(request) === '/sync/download' && reply.status === 200) oracle.downloadServed(reply);
}

async function deliverReply(world: World, phone: Phone, call: Call<Request, Reply>): Promise<void> {
  const { random, oracle } = world;
  const about = `${phone.name} ${pathOf(call.request)}`;
  const fault = random.chance(world.faultRate) ? random.pick(['lost', 'lost', 'crash']) : null;
  if (fault === 'lost') {
    world.fault('lost reply', about);
    return phone.conversation.finish(call, NO_SIGNAL);
  }
  if (fault === 'crash') phone.fuse.blowAfter(random.between(0, random.pick([5, 50])));
  oracle.replyDelivered(phone, call.reply);
  world.note(`${about} gets its reply`);
  await phone.conversation.finish(call);
  if (fault !== 'crash') return;
  world.fault('phone crash', about);
  await phone.restart();
}

function conclude(world: World, phone: Phone): void {
  const { error } = phone.conversation.outcome;
  phone.conversation = null;
  if (error && !(error instanceof RuleError)) throw error;
  world.note(`${phone.name} ends its ${phone.errand}: ${error?.message ?? 'done'}`);
  if (error?.code === 'signed_out') phone.needsSignIn = true;
  else if (!error && phone.errand === 'sign-in') phone.needsSignIn = false;
  else if (!error) world.oracle.syncCompleted(phone);
}

async function begin(world: World, phone: Phone): Promise<void> {
  const details = { hostUrl: HOST_URL, licenseKey: world.templates.licenseKey, email: phone.email, password: PASSWORD };
  phone.errand = phone.needsSignIn ? 'sign-in' : 'sync';
  phone.conversation = new Conversation();
  world.note(`${phone.name} begins a ${phone.errand} as ${phone.email}`);
  world.oracle.syncBegun(phone);
  // A driver who is warned about an admin's unsent edits signs in anyway.
  const agree = async (): Promise<boolean> => true;
  await phone.conversation.begin(phone.needsSignIn ? signIn(phone.context, details, agree) : runSync(phone.context));
}

/** Starts a sign-in or a sync, or carries one request or one reply of it. */
export async function advanceSync(world: World, phone: Phone): Promise<void> {
  if (!phone.conversation) await begin(world, phone);
  else {
    const call = world.random.pick(phone.conversation.calls);
    await (call.reply ? deliverReply : sendRequest)(world, phone, call);
  }
  if (phone.conversation?.outcome) conclude(world, phone);
  await world.oracle.checkPhone(phone);
}

/** Without faults: runs the sync under way, or a new one, to its end, signing in if it must. */
export async function finishSync(world: World, phone: Phone): Promise<void> {
  for (let calls = 0; calls < CALLS_IN_A_SYNC; calls++) {
    await advanceSync(world, phone);
    if (!phone.conversation && phone.errand === 'sync' && !phone.needsSignIn) return;
  }
  throw new Violation('other', `${phone.name}'s sync does not end`);
}

export async function deliverStray(world: World): Promise<void> {
  const request = world.random.pick(world.strays);
  if (!request) return;
  world.fault('late duplicate', pathOf(request));
  await serve(world, request);
}
