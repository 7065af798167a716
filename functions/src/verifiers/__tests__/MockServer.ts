import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

/** A local HTTP server that records its requests and answers each with `response`. */
export class MockServer {
  readonly requests: IncomingMessage[] = [];
  /** Null leaves requests unanswered. */
  response: { status: number; body: unknown } | null = null;
  origin = '';

  private readonly server = createServer((request, response) => {
    this.requests.push(request);
    if (this.response) {
      response.writeHead(this.response.status, { 'Content-Type': 'application/json' });
      response.end(JSON.stringify(this.response.body));
    }
  });

  static async start(): Promise<MockServer> {
    const mockServer = new MockServer();
    await once(mockServer.server.listen(0, '127.0.0.1'), 'listening');
    mockServer.origin = `http://127.0.0.1:${(mockServer.server.address() as AddressInfo).port}`;
    return mockServer;
  }

  async stop(): Promise<void> {
    this.server.close();
    this.server.closeAllConnections();
    await once(this.server, 'close');
  }
}
