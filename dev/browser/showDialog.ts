/** Stands in for a system sheet. Resolves with the label of the pressed button. */
export function showDialog(
  title: string,
  text: string,
  buttonLabels: string[],
): Promise<string> {
  const dialog = Object.assign(document.createElement('dialog'), {
    ariaLabel: title,
  });
  const form = Object.assign(document.createElement('form'), {
    method: 'dialog',
  });
  form.append(
    Object.assign(document.createElement('h3'), {textContent: title}),
    Object.assign(document.createElement('pre'), {textContent: text}),
    ...buttonLabels.map(label =>
      Object.assign(document.createElement('button'), {
        textContent: label,
        value: label,
      }),
    ),
  );
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve =>
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    }),
  );
}
