import {expect, test, type ServerClient} from '../support';
import {signInToConsole} from '../support/console';

const fileReports = async (server: ServerClient) => {
  const maya = await server.createUser('Maya Okafor');
  const jonas = await server.createUser('Jonas Richter');
  const league = await maya.createLeague({members: [jonas]});
  const selfie = await jonas.submitSelfie(
    await maya.requestSelfie(await jonas.startSession(league)),
  );
  const comment = await jonas.createComment(selfie, 'Try keeping up, losers');
  const message = await jonas.sendMessage(
    league,
    'Half-price protein, today only!\nUse my code at example.com/deal',
  );
  const reports = [
    ['selfie', selfie.id, 'inappropriate', 'That is a photo of someone else.'],
    ['message', message.id, 'spam'],
    ['comment', comment.id, 'harassment'],
    ['member', jonas.id, 'other'],
  ];
  for (const [targetType, targetId, reason, note] of reports) {
    const input = {leagueId: league.id, targetType, targetId, reason, note};
    await maya.send('POST', '/reports', input);
  }
};

test('console', async ({page, server, captureScreen}, {project}) => {
  if (project.name !== 'small') {
    await page.setViewportSize({width: 1180, height: 820});
  }
  const openLink = (name: string) => page.getByRole('link', {name}).click();
  const capture = async (heading: string, name: string) => {
    await expect(page.getByRole('heading', {name: heading})).toBeVisible();
    await page.waitForLoadState();
    await captureScreen(page, `console-${name}`);
  };
  await page.goto(`${server.url}/console`);
  await capture('Moderator console', 'sign-in');
  await signInToConsole(page, `${server.url}/console`);
  await capture('All clear', 'empty');
  await fileReports(server);
  await page.reload();
  await capture('Open reports', 'queue');
  await openLink('Selfie by');
  await capture('Reported selfie', 'report');
  await page.getByRole('button', {name: 'Hide'}).click();
  await page.getByRole('button', {name: 'Suspend'}).click();
  await expect(page.getByRole('button', {name: 'Reinstate'})).toBeVisible();
  await capture('History', 'actioned');
  await openLink('Accounts');
  await capture('Accounts', 'accounts');
  await openLink('Audit log');
  await capture('Audit log', 'audit');
});

test('public pages', async ({page, server, captureScreen}) => {
  await page.goto(`${server.url}/invite/K7M2QX`);
  await captureScreen(page, 'page-invite');
  await page.goto(`${server.url}/account-deletion`);
  await captureScreen(page, 'page-account-deletion');
});
