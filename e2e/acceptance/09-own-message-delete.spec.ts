import {expect, longPress, test} from '../support';
import {getMessage, openChat, sendText} from '../support/chat';
import {createPair, getButton} from '../support/steps';

test('acceptance 9: a user deletes their own message, and can only report or block another’s', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createPair(server);
  await jonas.sendMessage(league, 'Track on Saturday?');
  const page = await openChat(await openPhone(maya));
  const otherPage = await openChat(await openPhone(jonas));
  const actions = page.getByTestId('message-actions').getByRole('button');
  await sendText(page, 'Wrong chat, sorry');
  await expect(getMessage(otherPage, 'Wrong chat, sorry')).toBeVisible();
  await expect(page.getByText('Sending')).toBeHidden();

  await longPress(getMessage(page, 'Wrong chat, sorry'));
  await expect(actions).toHaveText([/Delete$/]);
  await actions.click();
  await getButton(page, 'Delete message').click();

  await expect(getMessage(page, 'Wrong chat, sorry')).toHaveCount(0);
  await expect(getMessage(otherPage, 'Wrong chat, sorry')).toHaveCount(0);

  await longPress(getMessage(page, 'Track on Saturday?'));
  await expect(actions).toHaveText([/Report$/, /Block Jonas$/]);
});
