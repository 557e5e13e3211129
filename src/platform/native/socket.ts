import type {Socket, SocketListeners} from '..';

export function openSocket(
  url: string,
  accessToken: string,
  listeners: SocketListeners,
): Socket {
  const webSocket = new WebSocket(url, null, {
    headers: {Authorization: `Bearer ${accessToken}`},
  });
  let isCloseRequested = false;

  webSocket.onopen = () => {
    if (isCloseRequested) {
      webSocket.close();
    } else {
      listeners.onOpen();
    }
  };
  webSocket.onmessage = event => {
    if (!isCloseRequested) {
      listeners.onMessage(event.data);
    }
  };
  // A failed connection emits `error` and then `close`, so this covers both.
  webSocket.onclose = event => listeners.onClose(event.code);

  return {
    send: data => webSocket.send(data),
    close() {
      isCloseRequested = true;
      // Android ignores `close` during the handshake and then opens the
      // connection, so `onopen` closes it instead.
      if (webSocket.readyState !== WebSocket.CONNECTING) {
        webSocket.close();
      }
    },
  };
}
