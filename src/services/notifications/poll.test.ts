import {createFakeServices, createNotification} from '../../../dev/fakes';
import {
  DROP_CONNECTION,
  Failure,
  startApiServer,
} from '../../../dev/testing/apiServer';
import {displayOnce} from './display';
import {pollNotifications, setPollStart} from './poll';

const ROUTE = 'GET /me/notifications';
const FIRST_SINCE = '2027-01-04T08:45:00Z';
const NEXT_SINCE = '2027-01-04T09:00:00Z';

let server;
let services;

const listOnServer = notifications => {
  server.routes[ROUTE] = {notifications, nextSince: NEXT_SINCE};
};
const listDisplayedIds = () => services.push.displayed.map(({id}) => id);
const listSinceValues = () =>
  server.listRequests(ROUTE).map(({query}) => query.since);

beforeEach(async () => {
  server = await startApiServer({});
  services = createFakeServices({apiUrl: server.url, platform: 'android'});
  await services.tokenStorage.save('token');
  await setPollStart(services, FIRST_SINCE);
});
afterEach(() => server.close());

test('displays what was missed', async () => {
  listOnServer([createNotification({id: 'a'}), createNotification({id: 'b'})]);

  await pollNotifications(services);

  expect(listDisplayedIds()).toEqual(['a', 'b']);
});

test('continues where the last poll ended', async () => {
  listOnServer([]);

  await pollNotifications(services);
  await pollNotifications(services);

  expect(listSinceValues()).toEqual([FIRST_SINCE, NEXT_SINCE]);
});

test('repeats the period of a failed poll', async () => {
  server.routes[ROUTE] = DROP_CONNECTION;
  await expect(pollNotifications(services)).rejects.toThrow();
  listOnServer([]);

  await pollNotifications(services);

  expect(listSinceValues()).toEqual([FIRST_SINCE, FIRST_SINCE]);
});

test('does not repeat a dismissed notification from the socket', async () => {
  const notification = createNotification();
  await displayOnce(services, notification);
  services.push.displayed = [];
  listOnServer([notification]);

  await pollNotifications(services);

  expect(listDisplayedIds()).toEqual([]);
});

test('displays once what two routes deliver at the same moment', async () => {
  const notification = createNotification();

  await Promise.all([
    displayOnce(services, notification),
    displayOnce(services, notification),
  ]);

  expect(listDisplayedIds()).toEqual([notification.id]);
});

test('removes what the server no longer lists', async () => {
  const kept = createNotification({id: 'kept'});
  await displayOnce(services, createNotification({id: 'deleted'}));
  await displayOnce(services, kept);
  listOnServer([kept]);

  await pollNotifications(services);

  expect(listDisplayedIds()).toEqual(['kept']);
});

test('removes everything once the token is revoked', async () => {
  await displayOnce(services, createNotification());
  server.routes[ROUTE] = new Failure(401, 'unauthenticated');

  await pollNotifications(services);

  expect(listDisplayedIds()).toEqual([]);
});

test('shows a selfie request however busy the chat was', async () => {
  const messages = Array.from({length: 60}, (_, index) =>
    createNotification({id: `message-${index}`}),
  );
  listOnServer([
    createNotification({id: 'request', channel: 'selfie_checks'}),
    ...messages,
  ]);

  await pollNotifications(services);

  expect(listDisplayedIds()).toHaveLength(20);
  expect(listDisplayedIds()).toContain('request');
});

test('removes the oldest notification to make room for a new one', async () => {
  for (let minute = 10; minute <= 30; minute++) {
    await displayOnce(
      services,
      createNotification({
        id: `${minute}`,
        createdAt: `2027-01-04T09:${minute}:00Z`,
      }),
    );
  }

  expect(listDisplayedIds()).toHaveLength(20);
  expect(listDisplayedIds()).not.toContain('10');
});

test('sends no request when nobody is signed in', async () => {
  await services.tokenStorage.clear();

  await pollNotifications(services);

  expect(server.requests).toEqual([]);
});
