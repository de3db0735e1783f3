import {
  fillShortLabel,
  fillText,
  isTemplateForAgeGroup,
  searchTemplates,
  templateFormSchema,
  toGoalFields,
  toTemplateFormValues,
} from '@modules/goalBank';
import {GOAL_DOMAINS, goalFormSchema, toGoalFormValues} from '@modules/goals';
// Importing the catalog validates every template against goalTemplateSchema.
import {GOAL_TEMPLATES} from '../../../src/modules/goalBank/catalog';

const STANDARD_TOKENS = ['client', 'accuracy', 'cue', 'sessions'];
const blendTemplate = GOAL_TEMPLATES.find(
  ({id}) => id === 'articulation-consonant-blends',
)!;

function listTokens(pattern: string) {
  return new Set(Array.from(pattern.matchAll(/\{(\w+)\}/g), match => match[1]));
}

describe.each(GOAL_DOMAINS)('the %s domain', domain => {
  const templates = GOAL_TEMPLATES.filter(
    template => template.domain === domain,
  );

  it('has at least 12 templates', () => {
    expect(templates.length).toBeGreaterThanOrEqual(12);
  });

  it.each(['child', 'adult'] as const)(
    'has at least 5 %s templates',
    ageGroup => {
      const matches = templates.filter(template =>
        isTemplateForAgeGroup(template, ageGroup),
      );

      expect(matches.length).toBeGreaterThanOrEqual(5);
    },
  );
});

it('has unique template ids', () => {
  expect(new Set(GOAL_TEMPLATES.map(({id}) => id)).size).toBe(
    GOAL_TEMPLATES.length,
  );
});

it('uses exactly the standard tokens and the declared placeholders in each text', () => {
  for (const {text, placeholders} of GOAL_TEMPLATES) {
    expect(listTokens(text)).toEqual(
      new Set([...STANDARD_TOKENS, ...placeholders.map(({name}) => name)]),
    );
  }
});

it('fills each template into a valid goal without blanks', () => {
  for (const template of GOAL_TEMPLATES) {
    const output = templateFormSchema.parse(toTemplateFormValues(template));

    const goal = goalFormSchema.parse(
      toGoalFormValues(toGoalFields(template, output, 'Maya')),
    );

    expect(`${goal.shortLabel} ${goal.text}`).not.toMatch(/[{}_]|,,| {2}/);
  }
});

it('assumes no pronoun for the client', () => {
  expect(JSON.stringify(GOAL_TEMPLATES)).not.toMatch(
    /\b(he|she|they|his|her|their)\b/,
  );
});

it('keeps a typed value literal', () => {
  const values = {
    ...toTemplateFormValues(blendTemplate),
    placeholders: {target: '{client} $&', level: 'words'},
  };

  expect(fillShortLabel(blendTemplate, values)).toBe(
    '{client} $& blends in words',
  );
});

it('words a requiredSessionCount of 1 in the singular', () => {
  const values = {
    ...toTemplateFormValues(blendTemplate),
    requiredSessionCount: '1',
  };

  expect(fillText(blendTemplate.text, values)).toMatch(/, in one session\.$/);
});

it('finds a template by one of its suggestions', () => {
  expect(searchTemplates(GOAL_TEMPLATES, 'MENDELSOHN')).toMatchObject([
    {title: 'Swallowing exercises'},
  ]);
});

it('ranks title matches first', () => {
  expect(searchTemplates(GOAL_TEMPLATES, 'memory')[0]?.title).toMatch(
    /memory/i,
  );
});
