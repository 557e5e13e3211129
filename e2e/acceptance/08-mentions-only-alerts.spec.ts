import {
  expect,
  listPushes,
  tapNotification,
  test,
  waitForPush,
  waitForRegistration,
} from '../support';

test('acceptance 8: in mentions-only mode only a mention is pushed, and its tap opens the message', async ({
  server,
  openPhone,
}) => {
  const maya = await server.createUser('Maya Okafor');
  const priya = await server.createUser('Priya Nair');
  const league = await maya.createLeague({members: [priya]});
  const page = await openPhone(maya);
  await waitForRegistration(page);
  await page.getByRole('tab', {name: 'Chat'}).click();
  await page.getByRole('button', {name: /^Chat alerts/}).click();
  const saved = page.waitForResponse('**/membership');
  await page.getByRole('radio', {name: /^Mentions and replies/}).click();
  await saved;
  await page.getByRole('tab', {name: 'Home'}).click();

  await priya.sendMessage(league, 'Anyone up for a run?');
  await priya.sendMessage(league, '@ bring the bands', {
    mentions: [{userId: maya.id, offset: 0}],
  });

  // Messages are pushed in order, so the plain one would have come first.
  const push = await waitForPush(server, maya, 'message.new');
  expect(await listPushes(server, maya)).toMatchObject([
    {body: '@Maya Okafor bring the bands'},
  ]);
  await tapNotification(page, push);
  await expect(page.getByTestId('highlighted-message')).toContainText(
    'bring the bands',
  );
});
