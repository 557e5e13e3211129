import {act, screen, waitFor} from '@testing-library/react-native';
import {
  createAccessToken,
  createDashboard,
  createRequestedSession,
  createRoutes,
  createSelfie,
  DROP_CONNECTION,
  Failure,
  launchApp,
  MAYA,
  pressControl,
} from '../../../dev/testing';
import {sessionStarted} from '../../core/actions';

const UPLOAD_ROUTE = 'POST /requests/request-1/selfie';
const MINUTE = 60_000;

const openPreview = async (uploadResult, clockOffset = 0) => {
  const session = createRequestedSession();
  const app = await launchApp({
    routes: {
      ...createRoutes(createDashboard({activeSession: session})),
      'GET /requests/request-1': session,
      [UPLOAD_ROUTE]: uploadResult,
    },
  });
  app.server.clockOffset = clockOffset;
  app.services.camera.permission = 'granted';
  await pressControl('Take selfie');
  await pressControl('Take photo');
  await screen.findByRole('button', {name: 'Submit'});
  return app;
};

const waitUntilFileIsRemoved = services =>
  waitFor(() => expect(services.files.sourceUris.size).toBe(0));

test('a link to a cached request opens the camera without a connection', async () => {
  const {server, services} = await launchApp({
    routes: createRoutes(
      createDashboard({activeSession: createRequestedSession()}),
    ),
  });
  await screen.findByText('Take selfie');
  server.isOffline = true;

  await act(async () =>
    services.links.emitUrl('sweatproof://requests/request-1'),
  );

  expect(
    await screen.findByRole('button', {name: 'Take photo'}),
  ).toBeOnTheScreen();
});

test('Retake discards the photo and returns to the camera', async () => {
  const {services} = await openPreview();

  await pressControl('Retake');

  expect(
    await screen.findByRole('button', {name: 'Take photo'}),
  ).toBeOnTheScreen();
  await waitUntilFileIsRemoved(services);
});

test('capturedAt is in server time on a phone that is ten minutes slow', async () => {
  const {server} = await openPreview(createSelfie(), 10 * MINUTE);

  await pressControl('Submit');

  await waitFor(() =>
    expect(server.listRequests(UPLOAD_ROUTE)).toHaveLength(1),
  );
  const [capturedAt] = server
    .listRequests(UPLOAD_ROUTE)[0]
    .body.match(/\d{4}-\S+Z/);
  expect(Math.round((Date.parse(capturedAt) - Date.now()) / MINUTE)).toBe(10);
});

test('a photo that was not submitted survives a restart', async () => {
  const app = await openPreview();

  await app.relaunch();
  await pressControl('Take selfie');

  expect(await screen.findByRole('button', {name: 'Submit'})).toBeOnTheScreen();
});

test('a failed upload is retried until it succeeds', async () => {
  const results = [
    DROP_CONNECTION,
    new Failure(503, 'unavailable'),
    createSelfie(),
  ];
  const {server, services} = await openPreview(() => results.shift());

  await pressControl('Submit');

  await waitUntilFileIsRemoved(services);
  expect(server.listRequests(UPLOAD_ROUTE)).toHaveLength(3);
});

test('no attempt starts after the deadline', async () => {
  const {server, services} = await openPreview(() => {
    server.clockOffset = 16 * MINUTE;
    return new Failure(503, 'unavailable');
  });

  await pressControl('Submit');

  expect(await screen.findByText('Time’s up')).toBeOnTheScreen();
  await waitUntilFileIsRemoved(services);
  expect(server.listRequests(UPLOAD_ROUTE)).toHaveLength(1);
});

test('an upload whose response was lost at the deadline is reported as sent', async () => {
  const {server} = await openPreview(() => {
    server.clockOffset = 16 * MINUTE;
    server.routes['GET /requests/request-1'] = createRequestedSession({
      state: 'submitted',
      selfieId: 'selfie-1',
    });
    return new Failure(503, 'unavailable');
  });

  await pressControl('Submit');

  expect(await screen.findByText('Selfie sent')).toBeOnTheScreen();
});

test('a selfie that is overdue only by an outdated clock offset is still sent', async () => {
  const {server} = await openPreview(() => {
    server.clockOffset = 16 * MINUTE;
    server.routes['GET /requests/request-1'] = () => {
      server.clockOffset = 0;
      return createRequestedSession();
    };
    server.routes[UPLOAD_ROUTE] = createSelfie();
    return new Failure(503, 'unavailable');
  });

  await pressControl('Submit');

  expect(await screen.findByText('Selfie sent')).toBeOnTheScreen();
});

test('a refused photo shows the reason and returns to the camera', async () => {
  await openPreview(new Failure(413, 'payload_too_large'));

  await pressControl('Submit');

  expect(await screen.findByText(/too big/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', {name: 'Take photo'}),
  ).toBeOnTheScreen();
});

test('an upload that met a 401 is sent after the same user signs in again', async () => {
  const results = [new Failure(401, 'unauthenticated'), createSelfie()];
  const {server, services, store} = await openPreview(() => results.shift());
  await pressControl('Submit');
  await waitFor(() => expect(services.tokenStorage.accessToken).toBeNull());

  await act(async () =>
    store.dispatch(
      sessionStarted({
        userId: MAYA.id,
        accessToken: createAccessToken(MAYA.id),
      }),
    ),
  );

  await waitUntilFileIsRemoved(services);
  expect(server.listRequests(UPLOAD_ROUTE)).toHaveLength(2);
});
