import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { chromium, type Browser, type ConnectOverCDPTransport } from '@playwright/test';
import { WebSocket } from 'ws';
import { chromiumOptions } from '../chromium';

const LOOPBACK = '127.0.0.1';
const NO_BODIES = { maxTotalBufferSize: 0, maxResourceBufferSize: 0 };

async function freePort(): Promise<number> {
  const server = createServer().listen(0, LOOPBACK);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function transportKeepingNoBodies(port: number): Promise<ConnectOverCDPTransport> {
  const about = await fetch(`http://${LOOPBACK}:${port}/json/version`);
  const { webSocketDebuggerUrl } = (await about.json()) as { webSocketDebuggerUrl: string };
  const socket = new WebSocket(webSocketDebuggerUrl, {
    perMessageDeflate: false,
    allowSynchronousEvents: false,
  });
  const transport: ConnectOverCDPTransport = {
    send(message: { method?: string }) {
      const startsRecording = message.method === 'Network.enable';
      socket.send(JSON.stringify(startsRecording ? { ...message, params: NO_BODIES } : message));
    },
    close: () => socket.close(),
  };
  socket.on('message', (data: Buffer) =>
    transport.onmessage?.(JSON.parse(data.toString()) as object),
  );
  for (const end of ['close', 'error']) socket.on(end, () => transport.onclose?.());
  await once(socket, 'open');
  return transport;
}

/**
 * A Chromium whose memory is the page's own. As Playwright sets DevTools up, it keeps the last
 * 200 MB that a page sent or fetched: here, every file read or written. No option turns that off.
 */
export async function withMeasuredBrowser<Result>(
  script: (browser: Browser) => Promise<Result>,
): Promise<Result> {
  const port = await freePort();
  const launched = await chromium.launch({
    ...chromiumOptions(),
    args: [`--remote-debugging-port=${port}`],
  });
  try {
    const transport = await transportKeepingNoBodies(port);
    return await script(await chromium.connectOverCDP(transport, { isLocal: true }));
  } finally {
    await launched.close();
  }
}
