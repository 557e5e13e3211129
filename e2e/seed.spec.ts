import {expect, test} from './support';

test.use({seeded: true});

test('the seed leaves Maya a selfie to review and a friend to ask', async ({
  server,
}) => {
  const maya = await server.signIn('Maya Okafor');

  expect(await maya.getHome()).toMatchObject({
    pendingReviews: [{session: {member: {displayName: 'Jonas Richter'}}}],
    openSessions: [{member: {displayName: 'Sam Kim'}, canRequest: true}],
  });
});

test('the seed leaves Maya one workout short of the goal', async ({server}) => {
  const maya = await server.signIn('Maya Okafor');

  const dashboard = await maya.getDashboard(
    await maya.findLeague('Dawn Patrol'),
  );

  expect(dashboard.progress).toMatchObject({count: 3, goal: 4});
});
