import {screen} from '@testing-library/react-native';
import {
  createSelfie,
  createSession,
  createWeek,
  Failure,
  JONAS,
  launchApp,
  LEAGUE_ID,
  MAYA,
  pressControl,
  type RecordedRequest,
} from '../../../dev/testing';
import {createDeferred, openMembers} from '../../../dev/testing/account';

const STATISTICS_ROUTE = `GET /users/${MAYA.id}/statistics`;
const SELFIES_ROUTE = `GET /users/${MAYA.id}/selfies`;

const createWeekCount = (
  firstDay: number,
  count: number,
  goal: number,
  away = false,
) => ({
  week: createWeek({
    key: `week-${firstDay}`,
    firstDate: `2027-01-${firstDay}`,
    lastDate: `2027-01-${firstDay + 6}`,
  }),
  count,
  goal,
  away,
});

const STATISTICS = {
  person: MAYA,
  since: '2026-06-15T08:00:00Z',
  countedWorkouts: 87,
  currentStreak: 6,
  bestStreak: 9,
  selfiesRequested: 33,
  selfiesOnTime: 31,
  leagues: [
    {
      leagueId: LEAGUE_ID,
      leagueName: 'Dawn Patrol',
      currentStreak: 6,
      bestStreak: 9,
      weeks: [
        createWeekCount(11, 2, 2),
        createWeekCount(18, 2, 3),
        createWeekCount(25, 0, 3, true),
      ],
    },
    {
      leagueId: 'league-2',
      leagueName: 'Office Lifters',
      currentStreak: 1,
      bestStreak: 2,
      weeks: [createWeekCount(25, 1, 1)],
    },
  ],
};

const createPastSelfie = (day: number) =>
  createSelfie({
    id: `selfie-${day}`,
    userId: MAYA.id,
    capturedAt: `2027-01-${day}T12:00:00`,
    session: createSession({state: 'approved'}),
  });

const openProfile = async (routes = {}) => {
  const app = await launchApp({
    routes: {
      [STATISTICS_ROUTE]: STATISTICS,
      [SELFIES_ROUTE]: {selfies: []},
      ...routes,
    },
  });
  await pressControl('Profile');
  return app;
};

test('shows the name before the statistics arrive', async () => {
  await openProfile({[STATISTICS_ROUTE]: () => createDeferred().promise});

  expect(screen.getByRole('heading', {name: 'Maya'})).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('shows the totals', async () => {
  await openProfile();

  expect(await screen.findByLabelText('87 workouts')).toBeOnTheScreen();
  expect(screen.getByLabelText('9 best streak')).toBeOnTheScreen();
  expect(screen.getByLabelText('Current streak: 6 weeks')).toBeOnTheScreen();
  expect(screen.getByText(/31 of 33 selfies on time/)).toBeOnTheScreen();
});

test('describes each week against its own goal', async () => {
  await openProfile();

  const bars = await screen.findAllByRole('img', {name: /workouts/});

  expect(bars.map(bar => bar.props['aria-label'])).toEqual([
    'Jan 11 – Jan 17: 2 of 2 workouts, goal met',
    'Jan 18 – Jan 24: 2 of 3 workouts',
    'Jan 25 – Jan 31: 0 of 3 workouts, away',
  ]);
});

test('switches the chart to another league', async () => {
  await openProfile();

  await pressControl('Dawn Patrol, show another league');
  await pressControl('Office Lifters', 'radio');

  expect(
    await screen.findByLabelText('Current streak: 1 week'),
  ).toBeOnTheScreen();
});

test('Retry loads statistics that failed to load', async () => {
  const {server} = await openProfile({
    [STATISTICS_ROUTE]: new Failure(500, 'internal'),
  });
  await screen.findByText('Stats didn’t load');
  server.routes[STATISTICS_ROUTE] = STATISTICS;

  await pressControl('Retry');

  expect(await screen.findByLabelText('87 workouts')).toBeOnTheScreen();
});

test('says when there are no selfies', async () => {
  await openProfile();

  expect(await screen.findByText('No selfies yet')).toBeOnTheScreen();
});

test('loads the next page of selfies at the end of the grid', async () => {
  await openProfile({
    [SELFIES_ROUTE]: ({query}: RecordedRequest) =>
      query.cursor === 'page-2'
        ? {selfies: [createPastSelfie(10)]}
        : {selfies: [13, 12, 11].map(createPastSelfie), nextCursor: 'page-2'},
  });

  expect(
    await screen.findByRole('button', {name: 'Selfie from Jan 10'}),
  ).toBeOnTheScreen();
});

test('shows a selfie as its thumbnail', async () => {
  await openProfile({[SELFIES_ROUTE]: {selfies: [createPastSelfie(12)]}});

  const image = await screen.findByTestId('authenticated-image');

  expect(image.props.source.uri).toMatch(/thumbnail=true$/);
});

test('opens a selfie', async () => {
  await openProfile({
    [SELFIES_ROUTE]: {selfies: [createPastSelfie(12)]},
    'GET /selfies/selfie-12': createPastSelfie(12),
    'GET /selfies/selfie-12/comments': {comments: []},
  });

  await pressControl('Selfie from Jan 12');

  expect(
    await screen.findByRole('heading', {name: 'Your selfie'}),
  ).toBeOnTheScreen();
});

describe('of a member', () => {
  const MEMBER_ROUTE = `GET /users/${JONAS.id}/statistics`;
  const openMemberProfile = async (statistics: object) => {
    const app = await launchApp({
      routes: {
        [MEMBER_ROUTE]: statistics,
        [`GET /users/${JONAS.id}/selfies`]: {selfies: []},
      },
    });
    await openMembers();
    await pressControl(/^Jonas/);
    return app;
  };

  test('is limited to the league', async () => {
    const {server} = await openMemberProfile({...STATISTICS, person: JONAS});

    await screen.findByLabelText('87 workouts');

    expect(server.listRequests(MEMBER_ROUTE)[0]?.query).toEqual({
      leagueId: LEAGUE_ID,
    });
  });

  test('is no longer available once they have left', async () => {
    await openMemberProfile(new Failure(404, 'not_found'));

    expect(
      await screen.findByRole('heading', {name: 'No longer available'}),
    ).toBeOnTheScreen();
  });
});
