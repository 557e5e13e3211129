import {act, fireEvent, screen} from '@testing-library/react-native';
import {api, refreshAll} from '.';
import {
  createDashboard,
  createHome,
  createLeague,
  createRequestedSession,
  createRoutes,
  createSelfie,
  createSession,
  JONAS,
  launchApp,
  LEAGUE_ID,
  MAYA,
  openTab,
  pressControl,
} from '../../../dev/testing';

const COMMENT = {
  id: 'comment-1',
  selfieId: 'selfie-1',
  userId: MAYA.id,
  author: MAYA,
  text: 'Strong',
  createdAt: new Date().toISOString(),
};

const stallReads = server =>
  Object.keys(server.routes)
    .filter(route => route.startsWith('GET'))
    .forEach(route => (server.routes[route] = () => new Promise(() => {})));

const openSelfie = async routes => {
  const selfie = createSelfie();
  const app = await launchApp({
    routes: {
      ...createRoutes(createDashboard({pendingReviews: [selfie]})),
      'GET /selfies/selfie-1': selfie,
      'GET /selfies/selfie-1/comments': {comments: []},
      ...routes,
    },
  });
  await pressControl('Review Jonas’s selfie');
  await screen.findByText('In review');
  return app;
};

test('a sent request shows before the refetch returns', async () => {
  const friend = {userId: JONAS.id, member: JONAS};
  const {server} = await launchApp({
    routes: {
      ...createRoutes(
        createDashboard({
          openSessions: [createSession({...friend, canRequest: true})],
        }),
      ),
      'POST /sessions/session-1/requests': createRequestedSession({
        ...friend,
        hasRequested: true,
      }),
    },
  });
  await screen.findByText('Request selfie');
  stallReads(server);

  await pressControl('Request selfie from Jonas');

  expect(await screen.findByText('You asked')).toBeOnTheScreen();
});

test('a reviewed selfie leaves Home before the refetch returns', async () => {
  const {session} = createSelfie();
  const approved = createSelfie({
    canReview: false,
    session: {...session, state: 'approved'},
  });
  const {server} = await openSelfie({
    'POST /selfies/selfie-1/review': approved,
  });
  stallReads(server);

  await pressControl('Approve');
  await screen.findByText('Approved');
  await pressControl('Back');

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

test('a sent comment shows before the refetch returns', async () => {
  const {server} = await openSelfie({
    'POST /selfies/selfie-1/comments': COMMENT,
  });
  await screen.findByText(/^No comments yet/);
  stallReads(server);
  const field = screen.getByLabelText('Add a comment');
  await act(async () => fireEvent.changeText(field, COMMENT.text));

  await pressControl('Send comment');

  expect(await screen.findByText(COMMENT.text)).toBeOnTheScreen();
});

test('a deleted comment is gone before the refetch returns', async () => {
  const {server} = await openSelfie({
    'GET /selfies/selfie-1/comments': {comments: [COMMENT]},
    'DELETE /comments/comment-1': null,
  });
  await pressControl(/^Actions for Maya/);
  stallReads(server);

  await pressControl('Delete comment');

  expect(await screen.findByText(/^No comments yet/)).toBeOnTheScreen();
});

test('a reported comment is gone before the refetch returns', async () => {
  const {server} = await openSelfie({
    'GET /selfies/selfie-1/comments': {
      comments: [{...COMMENT, userId: JONAS.id, author: JONAS}],
    },
    'POST /reports': null,
  });
  await pressControl(/^Actions for Jonas/);
  await pressControl('Report comment');
  await pressControl('Spam', 'radio');
  stallReads(server);

  await pressControl('Send report');

  expect(await screen.findByText(/^No comments yet/)).toBeOnTheScreen();
});

test('a new owner shows in Members before the refetch returns', async () => {
  const {server} = await launchApp({
    routes: {
      [`PUT /leagues/${LEAGUE_ID}/owner`]: createLeague({
        ownerId: JONAS.id,
        role: 'member',
      }),
    },
  });
  await openTab('League');
  await pressControl('Members');
  await pressControl(/^Options for Jonas/);
  await pressControl('Make owner');
  stallReads(server);

  await pressControl('Hand over league');

  expect(await screen.findByLabelText(/^Jonas.*Owner$/)).toBeOnTheScreen();
});

test('a replaced invite code shows before the refetch returns', async () => {
  const {server} = await launchApp({
    routes: {
      [`POST /leagues/${LEAGUE_ID}/invite`]: createLeague({
        inviteCode: 'ABC234',
      }),
    },
  });
  await openTab('League');
  await pressControl(/^League settings/);
  stallReads(server);

  await pressControl('Get a new code');
  await pressControl('Replace code');

  expect(
    await screen.findByLabelText('Invite code A B C 2 3 4'),
  ).toBeOnTheScreen();
});

test('a selfie that is no longer available does not return when the connection drops', async () => {
  const {server, store} = await openSelfie();
  delete server.routes['GET /selfies/selfie-1'];
  await act(async () => store.dispatch(refreshAll()));
  await screen.findByText('No longer available');

  server.isOffline = true;
  await act(async () => store.dispatch(refreshAll()));

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.queryByText('In review')).toBeNull();
});

test('loaded comments show no error when their refetch fails', async () => {
  const {server, store} = await openSelfie();
  await screen.findByText(/^No comments yet/);

  server.isOffline = true;
  await act(async () => store.dispatch(refreshAll()));
  await act(() =>
    Promise.all(store.dispatch(api.util.getRunningQueriesThunk())),
  );

  expect(screen.queryByText(/^Comments didn’t load/)).toBeNull();
});

test('the photo viewer closes its photo when access to the league ends', async () => {
  const {server, store} = await openSelfie();
  await pressControl('View photo');
  await screen.findByLabelText('Photo');

  server.routes['GET /leagues'] = createHome([]);
  await act(async () => store.dispatch(refreshAll()));

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Photo')).toBeNull();
});
