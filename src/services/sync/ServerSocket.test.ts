import {createFakeServices} from '../../../dev/fakes';
import {ServerSocket} from './ServerSocket';

const MAX_RETRY_DELAY = 10_000;

const startSocket = async () => {
  const services = createFakeServices();
  const handlers = {
    getAccessToken: () => 'token',
    onOpen: jest.fn(),
    onFrame: jest.fn(),
    onClose: jest.fn(),
    onRevoked: jest.fn(),
  };
  const socket = new ServerSocket(services);
  socket.start(handlers);
  await jest.advanceTimersByTimeAsync(0);
  return {socket, handlers, connections: services.sockets};
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('sends nothing before the connection opens', async () => {
  const {socket, connections} = await startSocket();

  expect(socket.send({type: 'message.send'})).toBe(false);
  expect(connections[0].sentFrames).toEqual([]);
});

test('reconnects after an open connection drops', async () => {
  const {connections} = await startSocket();
  connections[0].emitOpen();

  connections[0].emitClose(1006);
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY);

  expect(connections).toHaveLength(2);
});

test('keeps trying while connections are refused', async () => {
  const {connections} = await startSocket();

  for (let attempt = 0; attempt < 20; attempt++) {
    connections.at(-1).emitClose(1006);
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY);
  }

  expect(connections).toHaveLength(21);
});

test('replaces a connection that is silent for a minute', async () => {
  const {connections, handlers} = await startSocket();
  connections[0].emitOpen();

  await jest.advanceTimersByTimeAsync(60_000 + MAX_RETRY_DELAY);

  expect(handlers.onClose).toHaveBeenCalledTimes(1);
  expect(connections).toHaveLength(2);
});

test('reports close code 4401 as a revocation', async () => {
  const {connections, handlers} = await startSocket();
  connections[0].emitOpen();

  connections[0].emitClose(4401);

  expect(handlers.onRevoked).toHaveBeenCalledTimes(1);
});

test('does not reconnect after it is stopped', async () => {
  const {socket, connections} = await startSocket();
  connections[0].emitClose(1006);

  socket.stop();
  await jest.advanceTimersByTimeAsync(10 * MAX_RETRY_DELAY);

  expect(connections).toHaveLength(1);
});
