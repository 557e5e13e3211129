import {expect, test, type ServerClient} from './support';
import {signInToConsole} from './support/console';

const MESSAGE_TEXT = '<script>alert("x")</script> =1+1';

const createReportedMessage = async (server: ServerClient) => {
  const maya = await server.createUser('Maya Okafor');
  const jonas = await server.createUser('Jonas Richter');
  const league = await maya.createLeague({members: [jonas]});
  const message = await jonas.sendMessage(league, MESSAGE_TEXT);
  await maya.send('POST', '/reports', {
    leagueId: league.id,
    targetType: 'message',
    targetId: message.id,
    reason: 'harassment',
  });
  const listMessages = async () =>
    (
      await jonas.send<{messages: object[]}>(
        'GET',
        `/leagues/${league.id}/messages`,
      )
    ).messages;
  return {jonas, listMessages};
};

test('a moderator works a report from the queue to the audit log', async ({
  page,
  server,
}) => {
  const {jonas, listMessages} = await createReportedMessage(server);
  const decide = async (action: string, confirmation: string) => {
    await page.getByRole('button', {name: action}).click();
    await expect(page.getByRole('status')).toHaveText(confirmation);
  };
  await signInToConsole(page, `${server.url}/console`);
  await page.getByRole('link', {name: 'Message by Jonas Richter'}).click();
  await expect(page.getByText(MESSAGE_TEXT)).toBeVisible();

  await decide('Hide', 'Hidden from the league.');
  expect(await listMessages()).toHaveLength(0);
  await decide('Restore', 'Restored to the league.');
  expect(await listMessages()).toHaveLength(1);
  await decide('Suspend', 'Account suspended.');
  await expect(server.signIn(jonas.name)).rejects.toThrow('account_suspended');
  await decide('Reinstate', 'Account reinstated.');
  expect((await server.signIn(jonas.name)).id).toBe(jonas.id);

  await page.getByRole('link', {name: 'Audit log'}).click();
  await expect(page.getByRole('listitem')).toContainText([
    'Reinstated Jonas Richter',
    'Suspended Jonas Richter',
    'Restored a message by Jonas Richter',
    'Hid a message by Jonas Richter',
  ]);
});

test('the link in the mail opens its report after sign-in', async ({
  page,
  server,
}) => {
  await createReportedMessage(server);
  const listMail = () => server.send<{body: string}[]>('GET', '/dev/mail');
  await expect.poll(listMail).toHaveLength(1);
  const [mail] = await listMail();

  await signInToConsole(page, /http\S+/.exec(mail!.body)![0]);

  await expect(page.getByRole('heading', {level: 1})).toHaveText(
    'Reported message',
  );
});

test('a member cannot enter the console', async ({page, server}) => {
  await signInToConsole(page, `${server.url}/console`, 'Maya Okafor');

  await expect(page.getByRole('heading')).toHaveText('Moderators only');
});
