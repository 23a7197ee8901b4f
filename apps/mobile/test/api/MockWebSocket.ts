/** Opens no connection. A test delivers messages through `openSockets`. */
export class MockWebSocket {
  static openSockets = new Set<MockWebSocket>();

  readonly url: string;
  readonly protocols: string[];
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;

  constructor(url: string, protocols: string[]) {
    this.url = url;
    this.protocols = protocols;
    MockWebSocket.openSockets.add(this);
  }

  close(): void {
    MockWebSocket.openSockets.delete(this);
    this.onclose?.();
  }
}
