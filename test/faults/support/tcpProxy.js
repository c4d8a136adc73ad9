import { once } from 'node:events';
import net from 'node:net';

const POSTGRES_PORT = 5432;

/** Forwards connections to the server of `targetUrl`. The returned `url` leads through the proxy. */
export async function startTcpProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  let remainingPacketCount = Infinity;
  const destroySockets = () => sockets.forEach((socket) => socket.destroy());

  function forwardPackets(source, destination) {
    sockets.add(source.setNoDelay());
    source.on('data', (bytes) => {
      remainingPacketCount -= 1;
      if (remainingPacketCount < 0) destroySockets();
      else destination.write(bytes);
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  const server = net.createServer((client) => {
    const upstream = net.connect(port || POSTGRES_PORT, hostname);
    forwardPackets(client, upstream);
    forwardPackets(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    /** Forwards `packetCount` more packets, so that the cut falls inside an exchange. */
    cutConnections(packetCount = 0) {
      remainingPacketCount = packetCount;
    },
    /** Stops forwarding on the open connections without closing them. New ones work. */
    stallConnections() {
      sockets.forEach((socket) => socket.removeAllListeners('data'));
    },
    allowConnections() {
      remainingPacketCount = Infinity;
    },
    stop() {
      destroySockets();
      server.close();
    },
  };
}
