import {format} from 'date-fns';
import fc from 'fast-check';
import {toCalendarDate} from '@helpers/calendarDate';
import {clinicalTerms} from '@locales/clinicalTerms';
import {matchHeader} from '../../../src/modules/spreadsheets/importing/matchHeader';
import {parseDate} from '../../../src/modules/spreadsheets/importing/parseDate';
import {parseDomain} from '../../../src/modules/spreadsheets/importing/parseDomain';
import {splitFullName} from '../../../src/modules/spreadsheets/importing/parseName';
import {planFile} from './planFile';

describe('headers', () => {
  it.each([
    ['Student', 'fullName'],
    ['Patient Name (Last, First)', 'fullName'],
    ['Student’s Legal First Name', 'firstName'],
    ['Surname', 'lastName'],
    ['Birthdate', 'dob'],
    ['Disability 1', 'diagnosis'],
    ['School of Attendance', 'siteName'],
    ['Date of Next Annual Plan Review', 'planReviewDate'],
    ['IEP Due', 'planReviewDate'],
    ['Next IEP', 'planReviewDate'],
    ['Re-Eval Due Date', 'reevaluationDate'],
    ['Triennial', 'reevaluationDate'],
    ['Area of Need', 'domain'],
    ['Target %', 'target'],
  ])('matches %s to %s', (header, expectedField) => {
    expect(matchHeader(header)).toBe(expectedField);
  });

  it.each([
    'Student ID',
    'Student #',
    'Parent First Name',
    'Teacher Name',
    'Last IEP Date',
    'Date of Last Reevaluation',
    'Eval Date',
    'Target Date',
    'Goal #',
    'School Year',
  ])('drops %s', header => {
    expect(matchHeader(header)).toBeNull();
  });
});

describe('dates', () => {
  it('reads every usual spelling of any date', () => {
    const patterns = [
      ['M/d/yyyy', 'monthFirst'],
      ['MM-dd-yy', 'monthFirst'],
      ['MMddyyyy', 'monthFirst'],
      ['M/d/yyyy h:mm:ss a', 'monthFirst'],
      ['dd.MM.yyyy', 'dayFirst'],
      ['yyyy-MM-dd', 'dayFirst'],
      ['yyyyMMdd', 'dayFirst'],
      ["yyyy-MM-dd'T'HH:mm:ssXXX", 'dayFirst'],
      ['MMM. d, yyyy', 'dayFirst'],
      ['EEEE, MMMM do, yyyy', 'dayFirst'],
      ['d-MMM-yy', 'monthFirst'],
      ["do 'of' MMMM yyyy", 'monthFirst'],
    ] as const;
    fc.assert(
      fc.property(
        fc.date({
          min: new Date(1928, 0, 1),
          max: new Date(2027, 0, 11),
          noInvalidDate: true,
        }),
        fc.constantFrom(...patterns),
        (date, [pattern, order]) =>
          parseDate(format(date, pattern), {
            order,
            latestDate: '2027-01-11',
          }) === toCalendarDate(date),
      ),
      {seed: 8, numRuns: 1000},
    );
  });

  it.each(['2/30/2015', '13/13/2015', '2018', 'March 2018', '3/4/218', 'soon'])(
    'returns null for %s',
    text => {
      expect(parseDate(text, {order: 'monthFirst'})).toBeNull();
    },
  );

  it('never puts a two-digit birth year in the future', async () => {
    const plan = await planFile(
      'Name,DOB,IEP due\nAda,6/15/27,6/15/27\nBen,1/10/27,',
    );

    expect(plan.clients).toMatchObject([
      {dob: '1927-06-15', planReviewDate: '2027-06-15'},
      {dob: '2027-01-10'},
    ]);
  });

  it('reports a four-digit birth year in the future', async () => {
    const plan = await planFile('Name,DOB\nAda,6/15/2028');

    expect(plan.clients).toMatchObject([{dob: null}]);
    expect(plan.problems[0]?.message).toMatch(/future/);
  });

  it('settles the order of a whole column from one value', async () => {
    const plan = await planFile('Name,DOB\nAda,03/04/2018\nBen,23/11/2016');

    expect(plan.clients[0]?.dob).toBe('2018-04-03');
    expect(plan.ambiguousText).toBeUndefined();
  });

  it('asks, with the device order as default, when no value settles it', async () => {
    const plan = await planFile('Name,DOB\nAda,03/04/2018', {
      deviceOrder: 'dayFirst',
    });

    expect(plan.ambiguousText).toBe('03/04/2018');
    expect(plan.clients[0]?.dob).toBe('2018-04-03');
  });

  it('defaults an unsettled column to the order of a settled one', async () => {
    const plan = await planFile('Name,DOB,IEP due\nAda,23/11/2016,05/12/2027');

    expect(plan.ambiguousText).toBe('05/12/2027');
    expect(plan.clients[0]?.planReviewDate).toBe('2027-12-05');
  });

  it('reports the odd row of a column that mixes both orders', async () => {
    const plan = await planFile(
      'Name,DOB\nAda,11/23/2016\nBen,10/24/2016\nCy,25/09/2016',
    );

    expect(plan.problems).toMatchObject([{rowNumber: 4}]);
  });
});

describe('names', () => {
  it.each([
    ['Lund, Ada', 'Ada', 'Lund'],
    ['van der Berg, Mary Ann', 'Mary Ann', 'van der Berg'],
    ['Luz de la Vega', 'Luz', 'de la Vega'],
    ['Theo Ames, Jr.', 'Theo', 'Ames Jr.'],
    ['Ames, Theo, III', 'Theo', 'Ames III'],
    ['Ada', 'Ada', ''],
  ])('splits %s', (fullName, firstName, lastInitialOrName) => {
    expect(splitFullName(fullName)).toEqual({firstName, lastInitialOrName});
  });
});

describe('goals', () => {
  it.each(Object.entries(clinicalTerms.domains))(
    'reads the label of the %s domain',
    (domain, label) => {
      expect(parseDomain(label)).toBe(domain);
    },
  );

  it.each([
    ['Receptive Language', 'language'],
    ['Phonology', 'articulation'],
    ['Phonological awareness', 'literacy'],
    ['Reading fluency', 'literacy'],
    ['Social language', 'pragmatics'],
    ['Speech/Language', null],
    ['Articulation and fluency', null],
    ['Communication', null],
  ])('reads the domain %s as %s', (text, expectedDomain) => {
    expect(parseDomain(text)).toBe(expectedDomain);
  });

  it.each([
    ['20%', 20, ''],
    ['0', 0, ''],
    ['0.35', 35, ''],
    ['12,5 %', 12.5, ''],
    ['2/10 trials', 20, '2/10 trials'],
    ['40% with cues', 40, '40% with cues'],
    ['Uses single words', null, 'Uses single words'],
    ['3/4/2026 probe', null, '3/4/2026 probe'],
    ['N/A', null, ''],
  ])('reads the baseline %s', async (text, baselinePct, description) => {
    const plan = await planFile(`Name;Goal;Baseline\nAda;Say /s/;${text}`);

    expect(plan.goals).toMatchObject([
      {baselinePct, baselineDescription: description},
    ]);
  });

  it.each([
    ['Say /s/', '4 out of 5', 80],
    ['Say /s/', '0.9', 90],
    ['Say /s/', '1', 100],
    ['Say /s/', '', 80],
    ['Say /s/ with 90% accuracy', '', 90],
    ['Go from 20% accuracy to 70% accuracy', '', 80],
    ['Say /s/ with 90 percent accuracy', '', 90],
    ['Say /s/ in 3 out of 4 opportunities', '', 75],
    ['Say /s/ in 9/10 trials over 2 of 3 sessions', '', 90],
    ['Say /s/ with 90% accuracy in 3 of 4 trials', '', 90],
    ['Go from 1 of 4 trials to 3 of 4 trials', '', 80],
    ['Say /s/ in 5 of 4 trials', '', 80],
  ])('reads "%s" with target "%s" as %d', async (goal, target, targetPct) => {
    const plan = await planFile(`Name;Goal;Target\nAda;${goal};${target}`);

    expect(plan.goals).toMatchObject([{targetPct}]);
  });

  it.each([
    [
      'By May 2027, given a model, Ada will name pictures in 4 of 5 trials.',
      'Name pictures',
    ],
    [
      'Given a visual cue, Will will be able to produce /k/, /g/ in 2-syllable words, with 80% accuracy.',
      'Produce /k/, /g/ in 2-syllable words',
    ],
    [
      'By the end of the IEP year, Ada will retell a story with 3 details as measured by logs.',
      'Retell a story with 3 details',
    ],
    [
      'By the end of the IEP year, Ada will greet peers (e.g. hello). Data is taken weekly.',
      'Greet peers (e.g. hello)',
    ],
    ['Ada will name pictures with 80% accuracy.', ''],
    [
      'By the end of the IEP year, production of /r/ will be correct in conversation.',
      '',
    ],
  ])('gives "%s" the short label "%s"', async (text, shortLabel) => {
    const plan = await planFile(`Name;Goal\nAda;${text}`);

    expect(plan.goals).toMatchObject([{text, shortLabel}]);
  });

  it('gives no short label to two goals that name the same behavior', async () => {
    const rows = ['a model', 'no help'].map(
      condition =>
        `Ada;By the end of the IEP year, given ${condition}, Ada will name pictures.`,
    );

    const plan = await planFile(['Name;Goal', ...rows].join('\n'));

    expect(plan.goals).toMatchObject([{shortLabel: ''}, {shortLabel: ''}]);
  });

  it('reports a baseline and a target over 100%', async () => {
    const plan = await planFile(
      'Name,Goal,Baseline,Target\nAda,Say /s/,120,150',
    );

    expect(plan.goals).toMatchObject([{baselinePct: null, targetPct: 80}]);
    expect(plan.problems).toHaveLength(2);
  });

  it('pairs numbered goal columns with their own domain columns', async () => {
    const plan = await planFile(
      'Name,Area 1,Goal 1,Area 2,Goal 2\nAda,Voice,Hum,Fluency,Pause',
    );

    expect(plan.goals).toMatchObject([
      {text: 'Hum', domain: 'voice'},
      {text: 'Pause', domain: 'fluency'},
    ]);
  });
});
