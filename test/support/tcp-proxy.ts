import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";

const POSTGRES_PORT = 5432;

/** Starts a loopback proxy to the server of `targetUrl`, to simulate faults of the network. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let mode: "forward" | "reset" | "hang" = "forward";

  function trackSocket(socket: Socket) {
    sockets.add(socket);
    socket.on("close", () => sockets.delete(socket));
    socket.on("error", () => socket.destroy());
    return socket;
  }

  const server = createServer({ noDelay: true }, (client) => {
    trackSocket(client);
    if (mode === "reset") client.resetAndDestroy();
    if (mode !== "forward") return;
    const port = Number(target.port) || POSTGRES_PORT;
    const upstream = trackSocket(connect({ host: target.hostname, port, noDelay: true }));
    client.pipe(upstream).pipe(client);
    client.on("close", () => upstream.destroy());
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const url = new URL(target);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  /** Closes the open connections and resets new ones. */
  function resetConnections() {
    mode = "reset";
    for (const socket of sockets) socket.destroy();
  }

  /** Keeps connections open but forwards nothing. Those already open never recover. */
  function hangConnections() {
    mode = "hang";
    for (const socket of sockets) socket.unpipe().resume();
  }

  function forwardNewConnections() {
    mode = "forward";
  }

  async function stop() {
    resetConnections();
    await once(server.close(), "close");
  }

  return { url: url.href, resetConnections, hangConnections, forwardNewConnections, stop };
}
