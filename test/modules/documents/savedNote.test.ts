import {
  restoreFormValues,
  setTreatmentTime,
} from '@modules/documents/soap/savedNote';
import type {SoapFormValues} from '@modules/documents/soap/soapForm';

const SIGNATURE = 'Dana Whitfield, CCC-SLP';
const SENTENCE = 'Treatment time: 30 minutes for language.';
const prefilledValues: SoapFormValues = {
  date: '01/11/2027',
  phrases: [],
  subjective: '',
  objective: '- Naming: 80%.',
  progressStatement: 'steady',
  assessment: '',
  planChoice: null,
  plan: '',
};

function restoreValues(noteText: string) {
  return restoreFormValues(prefilledValues, noteText, 'Walter', SIGNATURE);
}

describe('restoreFormValues', () => {
  it('keeps every paragraph of the last section, without the signature', () => {
    expect(restoreValues(`Plan:\nFirst.\n\nSecond.\n\n${SIGNATURE}`).plan).toBe(
      'First.\n\nSecond.',
    );
  });

  it('keeps additions to an objective whose figures are current', () => {
    expect(
      restoreValues('Objective:\n- Naming: 80%.\nUsed photos.').objective,
    ).toBe('- Naming: 80%.\nUsed photos.');
  });

  it('replaces an objective whose figures are outdated', () => {
    expect(restoreValues('Objective:\n- Naming: 50%.').objective).toBe(
      '- Naming: 80%.',
    );
  });

  it('replaces an objective that lists a removed target', () => {
    expect(
      restoreValues('Objective:\n- Naming: 80%.\n- Reading: 50%.').objective,
    ).toBe('- Naming: 80%.');
  });

  it('selects the choice that a section starts with', () => {
    expect(
      restoreValues('Assessment:\nWalter is making progress. Less effortful.'),
    ).toMatchObject({
      progressStatement: 'progressing',
      assessment: 'Less effortful.',
    });
  });
});

describe('setTreatmentTime', () => {
  it.each([['Plan:\nContinue.'], [SIGNATURE]])(
    'appends the sentence to the objective, before %j',
    followingText => {
      expect(
        setTreatmentTime(
          `Objective:\nSeen.\n\n${followingText}`,
          SENTENCE,
          SIGNATURE,
        ),
      ).toBe(`Objective:\nSeen.\n${SENTENCE}\n\n${followingText}`);
    },
  );

  it('replaces only the earlier sentence', () => {
    expect(
      setTreatmentTime(
        'Objective:\nTreatment time: 45 minutes for voice. Seen at bedside.',
        SENTENCE,
        SIGNATURE,
      ),
    ).toBe(`Objective:\n${SENTENCE} Seen at bedside.`);
  });

  it('leaves a note without an objective unchanged', () => {
    expect(setTreatmentTime('My own words.', SENTENCE, SIGNATURE)).toBe(
      'My own words.',
    );
  });
});
