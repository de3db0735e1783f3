import {formatObjective} from '../../../src/modules/documents/soap/formatObjective';
import {formatSoapNote} from '../../../src/modules/documents/soap/formatSoapNote';
import {suggestAssessment} from '../../../src/modules/documents/soap/suggestAssessment';
import {
  buildClient,
  buildGoal,
  buildSessionRecord,
  NOW,
} from '../../support/factories';

const DAY_MS = 86_400_000;
const maya = buildClient();
const goal = buildGoal(maya);
const goalsById = {[goal.id]: goal};
const EMPTY_FIELDS = {
  date: '2027-01-11',
  phrases: [],
  subjective: '',
  objective: '',
  progressStatement: null,
  assessment: '',
  planChoice: null,
  plan: '',
};

describe('formatObjective', () => {
  it('states the minutes, trials, accuracy, cue level and treatment area', () => {
    const record = buildSessionRecord(maya, [
      {goalId: goal.id, correct: 17, incorrect: 3, cueLevel: 'minimal'},
    ]);

    expect(formatObjective(record, goalsById, 'Maya').split('\n')).toEqual([
      'Maya was seen individually for 30 minutes.',
      '- Initial /r/: 85% accuracy (17 of 20 trials) with minimal cues.',
      'Treatment time: 30 minutes for speech sounds.',
    ]);
  });

  it('uses the singular for one minute and one trial, and no cue level when none was recorded', () => {
    const record = buildSessionRecord(maya, [{correct: 1}], {durationSec: 60});

    expect(formatObjective(record, {}, 'Maya')).toBe(
      'Maya was seen individually for 1 minute.\n- Initial /r/: 100% accuracy (1 of 1 trial).',
    );
  });

  it('puts the cue levels of one target on one line', () => {
    const record = buildSessionRecord(maya, [
      {correct: 3, incorrect: 2, cueLevel: 'moderate'},
      {correct: 4, incorrect: 1, cueLevel: 'independent'},
    ]);

    expect(formatObjective(record, {}, 'Maya')).toContain(
      'with moderate cues, then 80% accuracy (4 of 5 trials) independently.',
    );
  });

  it('leaves out a target without trials', () => {
    expect(
      formatObjective(buildSessionRecord(maya, [{}]), {}, 'Maya'),
    ).not.toContain('Initial /r/');
  });

  it('quotes the text of a goal without a short label', () => {
    const text = 'Maya will say /k/ with 80% accuracy.';
    const record = buildSessionRecord(maya, [
      {goalId: goal.id, label: text, correct: 1},
    ]);

    expect(
      formatObjective(record, {[goal.id]: {...goal, text}}, 'Maya'),
    ).toContain('- Goal “Maya will say /k/ with 80% accuracy”: 100% accuracy');
  });

  it('reports no treatment for a missed session', () => {
    const record = buildSessionRecord(maya, [], {
      attendanceStatus: 'client_absent',
    });

    expect(formatObjective(record, {}, 'Maya')).toBe(
      'Maya was absent, and no treatment was provided.',
    );
  });
});

describe('formatSoapNote', () => {
  it('omits empty sections and signs the note', () => {
    const fields = {
      ...EMPTY_FIELDS,
      planChoice: 'continue',
      plan: 'Move to phrases',
    };

    expect(formatSoapNote(fields, maya, 'Dana Whitfield, CCC-SLP')).toBe(
      'SOAP note\nClient: Maya\nDate of service: Jan 11, 2027\n\nPlan:\nContinue the current plan of treatment. Move to phrases.\n\nDana Whitfield, CCC-SLP',
    );
  });

  it('joins the chosen adjectives into one sentence', () => {
    const fields = {
      ...EMPTY_FIELDS,
      phrases: ['engaged', 'alert', 'cooperative'],
    };

    expect(formatSoapNote(fields, maya, '')).toContain(
      'Maya was alert, cooperative, and engaged.',
    );
  });

  it('contrasts favorable and unfavorable adjectives', () => {
    const fields = {...EMPTY_FIELDS, phrases: ['tired', 'alert', 'engaged']};

    expect(formatSoapNote(fields, maya, '')).toContain(
      'Maya was alert and engaged but tired.',
    );
  });

  it('returns null when every section is empty', () => {
    expect(formatSoapNote(EMPTY_FIELDS, maya, 'Dana')).toBeNull();
  });
});

describe('suggestAssessment', () => {
  function suggestFor(scores, sessionIndex = scores.length - 1) {
    const results = scores.map(([correct, cueLevel = null], index) => ({
      goalId: goal.id,
      sessionId: `session-${index}`,
      date: NOW + index * DAY_MS,
      correct,
      incorrect: 100 - correct,
      cueLevel,
    }));
    return suggestAssessment(
      `session-${sessionIndex}`,
      [goal],
      new Map([[goal.id, results]]),
    );
  }

  it.each([
    ['baseline', [[60]]],
    ['progressing', [[60], [65]]],
    ['steady', [[60], [64]]],
    ['lower', [[60], [55]]],
    [
      'progressing',
      [
        [60, 'moderate'],
        [60, 'minimal'],
      ],
    ],
    [
      'mixed',
      [
        [60, 'minimal'],
        [75, 'maximal'],
      ],
    ],
    ['criterionMet', [[80], [85], [80]]],
  ])('suggests %s for %j', (expectedStatement, scores) => {
    expect(suggestFor(scores).statement).toBe(expectedStatement);
  });

  it('ignores sessions after the one that the note is about', () => {
    expect(suggestFor([[40], [60], [10]], 1)).toEqual({
      statement: 'progressing',
      evidence: '- Initial /r/: 60%, compared with 40% on Jan 11.',
    });
  });

  function suggestForRows(rows, goalOverrides = {}) {
    const results = rows.map(([sessionId, correct, incorrect, cueLevel]) => ({
      goalId: goal.id,
      sessionId,
      date: NOW,
      correct,
      incorrect,
      cueLevel,
    }));
    return suggestAssessment(
      'current',
      [{...goal, ...goalOverrides}],
      new Map([[goal.id, results]]),
    );
  }

  it('compares results at a cue level that both sessions used', () => {
    expect(
      suggestForRows([
        ['previous', 5, 5, 'independent'],
        ['current', 7, 3, 'independent'],
        ['current', 20, 0, 'maximal'],
      ]),
    ).toEqual({
      statement: 'progressing',
      evidence:
        '- Initial /r/: 70% independently, compared with 50% on Jan 11.',
    });
  });

  it('suggests no statement from fewer than five trials', () => {
    expect(
      suggestForRows([
        ['previous', 5, 5, null],
        ['current', 4, 0, null],
      ]).statement,
    ).toBeNull();
  });

  it('states an unchanged result once', () => {
    expect(suggestFor([[60], [60]]).evidence).toBe(
      '- Initial /r/: 60%, the same as on Jan 11.',
    );
  });

  it('compares a first session with baselinePct', () => {
    expect(
      suggestForRows([['current', 6, 4, null]], {baselinePct: 40}).evidence,
    ).toBe('- Initial /r/: 60%, compared with a baseline of 40%.');
  });

  it('suggests nothing when no target is linked to a goal', () => {
    expect(suggestAssessment('session-0', [goal], new Map())).toEqual({
      statement: null,
      evidence: '',
    });
  });
});
