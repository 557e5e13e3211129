/**
 * Sends the user's choice, and again while it differs from the one last sent.
 * One request runs at a time, so an earlier choice cannot overtake a later one.
 */
export const sendLatestChoice = async <Choice>(
  getChoice: () => Choice | undefined,
  send: (choice: Choice) => Promise<void>,
) => {
  let sentChoice: Choice | undefined;
  let choice = getChoice();
  while (choice !== undefined && choice !== sentChoice) {
    await send(choice);
    sentChoice = choice;
    choice = getChoice();
  }
};
