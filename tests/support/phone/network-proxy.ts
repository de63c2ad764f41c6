import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { connect } from 'node:net';
import type { AddressInfo, Socket } from 'node:net';
import type { Duplex } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { ANSWER_HEADER } from '@warraq/domain/api';

/** The start of a request line, such as `PATCH /products`, or a pattern for the whole line. */
type Match = string | RegExp;

interface Reply {
  status: number;
  headers: IncomingMessage['headers'];
  body: Buffer | string;
}

/** Decides what the phone gets. Null cuts the connection. */
type Fault = (askServer: () => Promise<Reply>) => Promise<Reply | null>;

function serversReply(status: number, body: object): Reply {
  const headers = { 'content-type': 'application/json', [ANSWER_HEADER]: '1' };
  return { status, headers, body: JSON.stringify(body) };
}

function proxysPage(status: number): Reply {
  return { status, headers: { 'content-type': 'text/html' }, body: `<h1>${status}</h1>` };
}

/** With `LAG_MS` set, messages overtake each other, which shows a test that relies on their order. */
async function lag() {
  const longestMs = Number(process.env.LAG_MS ?? 0);
  if (longestMs > 0 && Math.random() < 0.5) await sleep(Math.random() * longestMs);
}

function signal() {
  let fire = () => {};
  const fired = new Promise<void>((resolve) => (fire = resolve));
  return { fire, fired };
}

/** One phone's way to the server, on loopback. A fault applies to the next match, unless it is kept. */
export async function startNetworkProxy(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set<Socket>();
  const liveLinks = new Set<Duplex>();
  const faults = new Set<{ match: Match; fault: Fault; lasts?: boolean }>();
  const requests: string[] = [];
  const lastSent = new Map<string, { headers: IncomingMessage['headers']; body: Buffer }>();
  let down = false;
  let liveLinkDown = false;

  async function forward(
    { method, url: path, headers }: IncomingMessage,
    body: Buffer,
  ): Promise<Reply> {
    await lag();
    const outgoing = request({ hostname, port, method, path, headers, agent: false });
    const [reply] = await once(outgoing.end(body), 'response');
    const replyBody = await buffer(reply);
    await lag();
    return { status: reply.statusCode, headers: reply.headers, body: replyBody };
  }

  function takeFault(line: string): Fault {
    const found = [...faults].find(({ match }) =>
      typeof match === 'string' ? line.startsWith(match) : match.test(line),
    );
    if (!found) return (askServer) => askServer();
    if (!found.lasts) faults.delete(found);
    return found.fault;
  }

  async function relay(incoming: IncomingMessage, outgoing: ServerResponse) {
    const body = await buffer(incoming);
    const line = `${incoming.method} ${incoming.url}`;
    requests.push(line);
    lastSent.set(line, { headers: incoming.headers, body });
    const reply = await takeFault(line)(() => forward(incoming, body));
    if (reply) outgoing.writeHead(reply.status, reply.headers).end(reply.body);
    else outgoing.destroy();
  }

  function relayLiveLink({ url, headers }: IncomingMessage, phone: Duplex) {
    if (liveLinkDown) return phone.destroy();
    liveLinks.add(phone);
    const server = connect(Number(port), hostname);
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    server.write(`GET ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    const closeBoth = () => [phone, server].forEach((socket) => socket.destroy());
    phone.on('error', closeBoth).on('close', closeBoth);
    server.on('error', closeBoth);
    phone.pipe(server).pipe(phone);
  }

  const proxy = createServer({ keepAliveTimeout: 0 }, (incoming, outgoing) => {
    relay(incoming, outgoing).catch(() => outgoing.destroy());
  });
  proxy.on('upgrade', relayLiveLink);
  proxy.on('connection', (socket) => (down ? socket.destroy() : sockets.add(socket)));
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  /** `reached` settles when the fault strikes, and `release` lets a held message go on. */
  function plan(
    match: Match,
    fault: (askServer: () => Promise<Reply>, hold: () => Promise<void>) => ReturnType<Fault>,
  ) {
    const [arrival, release] = [signal(), signal()];
    const hold = () => {
      arrival.fire();
      return release.fired;
    };
    faults.add({ match, fault: (askServer) => fault(askServer, hold).finally(arrival.fire) });
    return { reached: arrival.fired, release: release.fire };
  }

  /** Replies to every match, until the returned function is called. */
  function keepReplying(match: Match, reply: Reply) {
    const lasting = { match, fault: async () => reply, lasts: true };
    faults.add(lasting);
    return () => void faults.delete(lasting);
  }

  function setDown(next: boolean) {
    down = next;
    if (down) sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** Request lines so far, such as `GET /orders?segment=new`. */
    requests,
    /** The latest request for each line. */
    lastSent,
    bytes: () =>
      [...sockets].reduce((sum, socket) => sum + socket.bytesRead + socket.bytesWritten, 0),
    passesEveryRequest: () => !down && faults.size === 0,
    /** Like Wi-Fi without internet: the phone still believes that it is connected. */
    setDown,
    setLiveLinkDown(next: boolean) {
      liveLinkDown = next;
      if (liveLinkDown) liveLinks.forEach((link) => link.destroy());
    },
    holdRequest: (match: Match) => plan(match, (askServer, hold) => hold().then(askServer)),
    holdReply: (match: Match) => plan(match, (askServer, hold) => askServer().finally(hold)),
    loseRequest: (match: Match) => plan(match, async () => null),
    loseReply: (match: Match) => plan(match, (askServer) => askServer().then(() => null)),
    /** Answers in the server's place. */
    answer: (match: Match, status: number, body: object = {}) =>
      plan(match, async () => serversReply(status, body)),
    keepAnswering: (match: Match, status: number, body: object = {}) =>
      keepReplying(match, serversReply(status, body)),
    /** Answers as a proxy or a Wi-Fi portal does, with a page of its own. */
    answerAsProxy: (match: Match, status: number) => plan(match, async () => proxysPage(status)),
    keepAnsweringAsProxy: (status: number) => keepReplying('', proxysPage(status)),
    dropPlannedFaults: () => faults.clear(),
    async close() {
      setDown(true);
      await once(proxy.close(), 'close');
    },
  };
}
