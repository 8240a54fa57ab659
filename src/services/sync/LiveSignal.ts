import { ACCOUNT_LINK, loadSession } from '../auth/session';
import type { Services } from '../Services';
import { RetryTimer } from './RetryTimer';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Keeps a socket open, and calls `onChange` when the server has changes past the cursor. */
export class LiveSignal {
  private socket: WebSocket | null = null;
  private isClosed = false;
  private readonly retryTimer = new RetryTimer(() => this.connect());

  constructor(
    private readonly services: Services,
    private readonly onChange: () => void,
  ) {
    this.connect();
  }

  close(): void {
    this.isClosed = true;
    this.retryTimer.cancel();
    this.socket?.close();
  }

  private connect(): void {
    this.openSocket().catch(() => this.scheduleReconnect());
  }

  private scheduleReconnect(): void {
    if (!this.isClosed) this.retryTimer.schedule();
  }

  private async openSocket(): Promise<void> {
    const session = await loadSession(this.services);
    if (!session || this.isClosed) return;
    const { apiUrl, network } = this.services.platform;
    const socket = network.createWebSocket(`${apiUrl.replace(/^http/, 'ws')}/sync/live`);
    this.socket = socket;
    socket.onopen = () => socket.send(JSON.stringify({ token: session.token }));
    // A message that cannot be read is treated as a change: a needless pull is harmless.
    socket.onmessage = ({ data }) => void this.handleMessage(String(data)).catch(this.onChange);
    socket.onerror = () => this.scheduleReconnect();
    socket.onclose = ({ code }) => {
      // The pull that follows gets the 401, which is the only thing that ends a session.
      if (code === UNAUTHORIZED_CLOSE_CODE) this.onChange();
      if (!this.retryTimer.isPending) this.scheduleReconnect();
    };
  }

  private async handleMessage(message: string): Promise<void> {
    this.retryTimer.reset();
    const { sequence } = JSON.parse(message) as { sequence: number };
    const link = await this.services.store.getDocument(ACCOUNT_LINK);
    if (link && sequence > link.cursor) this.onChange();
  }
}
