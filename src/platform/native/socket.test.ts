import {DeviceEventEmitter} from 'react-native';
import {openSocket} from './socket';

// React Native's WebSocket class runs over a mock of its native module.
jest.mock('react-native/Libraries/WebSocket/NativeWebSocketModule', () => ({
  __esModule: true,
  default: {
    connect: jest.fn(),
    send: jest.fn(),
    close: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
}));

const {default: NativeWebSocket} = jest.requireMock(
  'react-native/Libraries/WebSocket/NativeWebSocketModule',
);
const {default: ReactNativeWebSocket} = jest.requireActual(
  'react-native/Libraries/WebSocket/WebSocket',
);

const SOCKET_URL = 'wss://api.example.com/socket';

function startConnection() {
  const listeners = {
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose: jest.fn(),
  };
  const socket = openSocket(SOCKET_URL, 'token', listeners);
  const id = NativeWebSocket.connect.mock.lastCall[3];
  const emitEvent = (type, event) =>
    DeviceEventEmitter.emit(type, {id, ...event});
  return {socket, listeners, emitEvent};
}

beforeEach(() => {
  global.WebSocket = ReactNativeWebSocket;
  jest.clearAllMocks();
});

test('sends the access token in a header', () => {
  startConnection();

  const [url, , {headers}] = NativeWebSocket.connect.mock.lastCall;
  expect(url).toBe(SOCKET_URL);
  expect(headers).toEqual({Authorization: 'Bearer token'});
});

test('reports the opened connection', () => {
  const {listeners, emitEvent} = startConnection();

  emitEvent('websocketOpen');

  expect(listeners.onOpen).toHaveBeenCalledTimes(1);
});

test('delivers a text frame', () => {
  const {listeners, emitEvent} = startConnection();
  emitEvent('websocketOpen');

  emitEvent('websocketMessage', {type: 'text', data: '{}'});

  expect(listeners.onMessage).toHaveBeenCalledWith('{}');
});

test('sends a text frame', () => {
  const {socket, emitEvent} = startConnection();
  emitEvent('websocketOpen');

  socket.send('{}');

  expect(NativeWebSocket.send).toHaveBeenCalledWith('{}', expect.any(Number));
});

test("reports the server's close code", () => {
  const {listeners, emitEvent} = startConnection();
  emitEvent('websocketOpen');

  emitEvent('websocketClosed', {code: 4401});

  expect(listeners.onClose.mock.calls).toEqual([[4401]]);
});

test('reports a failed handshake as one close', () => {
  const {listeners, emitEvent} = startConnection();

  emitEvent('websocketFailed', {message: 'Connection refused'});

  expect(listeners.onClose.mock.calls).toEqual([[1006]]);
});

test('closes an open connection', () => {
  const {socket, emitEvent} = startConnection();
  emitEvent('websocketOpen');

  socket.close();

  expect(NativeWebSocket.close).toHaveBeenCalledTimes(1);
});

test('defers a close during the handshake until the connection opens', () => {
  const {socket, listeners, emitEvent} = startConnection();

  socket.close();
  expect(NativeWebSocket.close).not.toHaveBeenCalled();
  emitEvent('websocketOpen');

  expect(NativeWebSocket.close).toHaveBeenCalledTimes(1);
  expect(listeners.onOpen).not.toHaveBeenCalled();
});

test('drops a frame that arrives after close', () => {
  const {socket, listeners, emitEvent} = startConnection();
  emitEvent('websocketOpen');
  socket.close();

  emitEvent('websocketMessage', {type: 'text', data: '{}'});

  expect(listeners.onMessage).not.toHaveBeenCalled();
});
