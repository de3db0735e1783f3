import {soapText} from '@locales/soap';
import {
  PLAN_CHOICES,
  PROGRESS_STATEMENTS,
  type SoapFormValues,
} from './soapForm';

const SECTIONS = ['subjective', 'objective', 'assessment', 'plan'] as const;

type Section = (typeof SECTIONS)[number];

/** The line indexes of a section's body; `end` is exclusive. Null without its heading. */
function findSectionRange(
  lines: string[],
  section: Section,
  signature: string,
): {start: number; end: number} | null {
  const formatHeading = (name: Section): string => `${soapText[name]}:`;
  const start = lines.indexOf(formatHeading(section)) + 1;
  if (start === 0) {
    return null;
  }
  const headings = SECTIONS.map(formatHeading);
  let end = lines.findIndex(
    (line, index) => index >= start && headings.includes(line),
  );
  if (end === -1) {
    end = lines.at(-1) === signature ? lines.length - 1 : lines.length;
  }
  while (end > start && lines[end - 1]?.trim() === '') {
    end -= 1;
  }
  return {start, end};
}

function readSection(
  noteText: string,
  section: Section,
  signature: string,
): string {
  const lines = noteText.trimEnd().split('\n');
  const range = findSectionRange(lines, section, signature);
  return range ? lines.slice(range.start, range.end).join('\n') : '';
}

/** Separates the sentence of a picker's choice from the text after it. */
function splitChoice<Choice>(
  text: string,
  choices: readonly Choice[],
  getSentence: (choice: Choice) => string,
): [Choice | null, string] {
  const choice = choices.find(option => text.startsWith(getSentence(option)));
  return choice === undefined
    ? [null, text]
    : [choice, text.slice(getSentence(choice).length).trim()];
}

/** Each result is a list item, so an extra item may be a result that was since removed. */
function hasCurrentFigures(savedText: string, prefilledText: string): boolean {
  const countItems = (text: string): number => text.match(/^- /gm)?.length ?? 0;
  return (
    countItems(savedText) === countItems(prefilledText) &&
    prefilledText.split('\n').every(line => savedText.includes(line))
  );
}

/**
 * Fills the form from a saved note. The objective and the assessment keep
 * `prefilledValues` when the note's figures differ from the session's.
 */
export function restoreFormValues(
  prefilledValues: SoapFormValues,
  noteText: string,
  name: string,
  signature: string,
): SoapFormValues {
  const objective = readSection(noteText, 'objective', signature);
  const [progressStatement, assessment] = splitChoice(
    readSection(noteText, 'assessment', signature),
    PROGRESS_STATEMENTS,
    statement => soapText.statements[statement](name),
  );
  const [planChoice, plan] = splitChoice(
    readSection(noteText, 'plan', signature),
    PLAN_CHOICES,
    choice => soapText.plans[choice],
  );
  return {
    ...prefilledValues,
    subjective: readSection(noteText, 'subjective', signature),
    ...(hasCurrentFigures(objective, prefilledValues.objective) && {objective}),
    ...(hasCurrentFigures(assessment, prefilledValues.assessment) && {
      progressStatement,
      assessment,
    }),
    planChoice,
    plan,
  };
}

/**
 * Replaces the objective's treatment-time sentence, or appends one. Returns
 * `noteText` when it has no objective.
 */
export function setTreatmentTime(
  noteText: string,
  sentence: string,
  signature: string,
): string {
  const lines = noteText.trimEnd().split('\n');
  const range = findSectionRange(lines, 'objective', signature);
  if (range === null || noteText.includes(sentence)) {
    return noteText;
  }
  const pattern = new RegExp(soapText.treatmentTime('[^.\\n]*'));
  if (pattern.test(noteText)) {
    return noteText.replace(pattern, sentence);
  }
  lines.splice(range.end, 0, sentence);
  return lines.join('\n');
}
