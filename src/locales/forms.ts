export const formStrings = {
  saveAndAddAnother: 'Save and add another',
  checkFields: 'Not saved yet. Check the marked fields.',
};
