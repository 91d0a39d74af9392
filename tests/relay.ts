import { once } from 'node:events';
import net from 'node:net';
import { Transform, pipeline } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

const PACKET_BYTES = 1_400;

/** One direction of a link. All connections share its speed. */
function wire(bitsPerSecond) {
  let freeAt = 0;
  const line = {
    bytes: 0,
    carry: () =>
      new Transform({
        async transform(chunk, _, done) {
          for (let start = 0; start < chunk.length && !this.destroyed; start += PACKET_BYTES) {
            const packet = chunk.subarray(start, start + PACKET_BYTES);
            if (bitsPerSecond) {
              freeAt = Math.max(freeAt, performance.now()) + (packet.length * 8_000) / bitsPerSecond;
              await sleep(freeAt - performance.now());
            }
            line.bytes += packet.length;
            this.push(packet);
          }
          done();
        },
      }),
  };
  return line;
}

/** A second loopback address for a test server, which can be slowed to `bitsPerSecond` and can be cut. */
export async function startRelay(server, { bitsPerSecond = 0 } = {}) {
  const [up, down] = [wire(bitsPerSecond), wire(bitsPerSecond)];
  const open = new Set<net.Socket>();
  const relay = net.createServer((near) => {
    const far = net.connect(Number(new URL(server.url).port), '127.0.0.1');
    open.add(near);
    near.on('close', () => (open.delete(near), far.destroy()));
    pipeline(near, up.carry(), far, () => {});
    pipeline(far, down.carry(), near, () => {});
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  return {
    url: `http://127.0.0.1:${(relay.address() as net.AddressInfo).port}`,
    up,
    down,
    stop() {
      relay.close();
      for (const socket of open) socket.destroy();
    },
  };
}
