import {backOff} from 'exponential-backoff';
import type {PlatformServices, Socket} from '../../platform';
import type {SendFrame, ServerFrame} from '../api';
import {RETRY_OPTIONS} from '../retryOptions';

/** More than two of the server's heartbeat intervals. */
const SILENCE_TIMEOUT = 60_000;
const CLOSE_CODE_REVOKED = 4401;

export interface SocketHandlers {
  getAccessToken(): string;
  onOpen(): void;
  onFrame(frame: ServerFrame): void;
  onClose(): void;
  onRevoked(): void;
}

/** Keeps one WebSocket to the server open, reconnecting with backoff. */
export class ServerSocket {
  private openedSocket: Socket | null = null;
  private controller = new AbortController();

  constructor(private readonly services: PlatformServices) {}

  /** Replaces any current connection with a new one. */
  async start(handlers: SocketHandlers) {
    this.stop();
    const {signal} = (this.controller = new AbortController());
    for (let isReconnect = false; !signal.aborted; isReconnect = true) {
      await backOff(() => this.runConnection(handlers, signal), {
        ...RETRY_OPTIONS,
        delayFirstAttempt: isReconnect,
      });
    }
  }

  stop() {
    this.controller.abort();
  }

  /** Returns false when there is no open connection. */
  send(frame: SendFrame) {
    this.openedSocket?.send(JSON.stringify(frame));
    return this.openedSocket !== null;
  }

  /** Settles when the connection ends, and rejects if it never opened. */
  private runConnection(handlers: SocketHandlers, signal: AbortSignal) {
    return new Promise<void>((resolve, reject) => {
      if (signal.aborted) {
        resolve();
        return;
      }
      let hasEnded = false;
      const endConnection = () => {
        if (hasEnded) {
          return;
        }
        hasEnded = true;
        clearTimeout(silenceTimer);
        signal.removeEventListener('abort', endConnection);
        socket.close();
        if (this.openedSocket === socket) {
          this.openedSocket = null;
          handlers.onClose();
          resolve();
        } else if (signal.aborted) {
          resolve();
        } else {
          reject(new Error('The WebSocket closed before it opened'));
        }
      };
      let silenceTimer = setTimeout(endConnection, SILENCE_TIMEOUT);
      signal.addEventListener('abort', endConnection);

      const url = `${this.services.apiUrl.replace(/^http/, 'ws')}/socket`;
      const socket = this.services.openSocket(url, handlers.getAccessToken(), {
        onOpen: () => {
          this.openedSocket = socket;
          handlers.onOpen();
        },
        onMessage: data => {
          clearTimeout(silenceTimer);
          silenceTimer = setTimeout(endConnection, SILENCE_TIMEOUT);
          handlers.onFrame(JSON.parse(data));
        },
        onClose: code => {
          if (code === CLOSE_CODE_REVOKED && !hasEnded) {
            handlers.onRevoked();
          }
          endConnection();
        },
      });
    });
  }
}
