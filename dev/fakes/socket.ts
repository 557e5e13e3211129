import type {Socket, SocketListeners} from '../../src/platform';
import type {SendFrame, ServerFrame} from '../../src/services/api/api.gen';

const NORMAL_CLOSE_CODE = 1000;

/** A connection whose server side the test plays. */
export class FakeSocket implements Socket {
  state: 'connecting' | 'open' | 'closed' = 'connecting';
  readonly sentFrames: SendFrame[] = [];

  constructor(
    readonly url: string,
    readonly accessToken: string,
    private readonly listeners: SocketListeners,
  ) {}

  send(data: string): void {
    if (this.state === 'connecting') {
      throw new Error('send was called before the socket opened');
    }
    if (this.state === 'open') {
      this.sentFrames.push(JSON.parse(data));
    }
  }

  close(): void {
    this.emitClose(NORMAL_CLOSE_CODE);
  }

  emitOpen(): void {
    this.state = 'open';
    this.listeners.onOpen();
  }

  emitFrame(frame: ServerFrame): void {
    this.listeners.onMessage(JSON.stringify(frame));
  }

  emitClose(code?: number): void {
    if (this.state !== 'closed') {
      this.state = 'closed';
      this.listeners.onClose(code);
    }
  }
}
