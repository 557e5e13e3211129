interface SystemSheet {
  title: string;
  content: HTMLElement;
  /** Button labels. The first one dismisses and sits in the header. */
  actions: [string, ...string[]];
}

const createButton = (label: string) =>
  Object.assign(document.createElement('button'), {
    textContent: label,
    value: label,
  });

export const createParagraph = (text: string) =>
  Object.assign(document.createElement('p'), {textContent: text});

/**
 * Shows what the phone's OS would draw over the app. Resolves to the label of
 * the pressed button, or to the value that `close` was called with.
 */
export const showSystemSheet = ({title, content, actions}: SystemSheet) => {
  const [dismissLabel, ...otherLabels] = actions;
  const header = document.createElement('header');
  header.append(title, createButton(dismissLabel));
  const form = Object.assign(document.createElement('form'), {
    method: 'dialog',
  });
  form.append(header, content, ...otherLabels.map(createButton));
  const dialog = Object.assign(document.createElement('dialog'), {
    className: 'system-sheet',
    ariaLabel: title,
  });
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise<string>(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
};
