import {
  addDiagnosis,
  applyClientStatus,
  findDobError,
  formatAge,
  isNewDuplicate,
  listClientDueDates,
  searchClients,
} from '@modules/clients';
import {buildClient, NOW} from '../../support/factories';

const TODAY = '2027-01-11';

describe('formatAge', () => {
  it.each([
    ['2020-02-29', '2027-02-27', '6;11'],
    ['2020-02-29', '2027-02-28', '6;11'],
    ['2020-02-29', '2027-03-01', '7;0'],
    ['2020-02-29', '2028-02-29', '8;0'],
    ['2009-01-12', TODAY, '17;11'],
    ['2009-01-11', TODAY, '18 y'],
    [null, TODAY, '—'],
  ])('formats dob %s on %s as %s', (dob, today, expected) => {
    expect(formatAge(dob, today)).toBe(expected);
  });
});

describe('findDobError', () => {
  it.each([TODAY, '1941-06-15', '1906-01-12'])('accepts %s', dob => {
    expect(findDobError(dob, TODAY)).toBeNull();
  });

  it('rejects tomorrow', () => {
    expect(findDobError('2027-01-12', TODAY)).toMatch(/future/);
  });

  it('rejects an age of 121', () => {
    expect(findDobError('1906-01-11', TODAY)).toMatch(/at most 120/);
  });
});

describe('searchClients', () => {
  const zoe = buildClient({
    firstName: 'Zoë',
    lastInitialOrName: 'O’Hara',
    diagnoses: ['Autism', 'Stuttering'],
  });

  it.each(['zoe', 'ZOE ', "o'hara", 'ohara', 'hara zo', 'stutter'])(
    'finds Zoë O’Hara by "%s"',
    query => {
      expect(searchClients([buildClient(), zoe], query)).toEqual([zoe]);
    },
  );

  it('treats pattern characters as text', () => {
    expect(searchClients([zoe], '.*')).toEqual([]);
  });
});

describe('isNewDuplicate', () => {
  const saved = buildClient({firstName: 'Zoë', dob: '2020-02-03'});

  it('is true for the same dob and a name that differs in case and accents', () => {
    const client = buildClient({firstName: 'ZOE', dob: '2020-02-03'});

    expect(isNewDuplicate(client, [saved])).toBe(true);
  });

  it('is false for another dob', () => {
    const client = buildClient({firstName: 'Zoë', dob: '2020-02-04'});

    expect(isNewDuplicate(client, [saved])).toBe(false);
  });

  it('is false for a duplicate that was already saved', () => {
    expect(isNewDuplicate(saved, [saved, {...saved, id: 'twin'}])).toBe(false);
  });
});

describe('addDiagnosis', () => {
  it.each([
    [' Selective mutism ', ['Autism', 'Selective mutism']],
    ['aphasia', ['Autism', 'Aphasia']],
    ['AUTISM', ['Autism']],
    ['  ', ['Autism']],
  ])('adds "%s" to Autism as %j', (text, expected) => {
    expect(addDiagnosis(['Autism'], text)).toEqual(expected);
  });
});

describe('applyClientStatus', () => {
  const discharged = buildClient({status: 'discharged', dischargedAt: 1000});

  it('keeps dischargedAt when the client is already discharged', () => {
    expect(applyClientStatus(discharged, 'discharged', NOW)).toEqual(
      discharged,
    );
  });

  it('clears dischargedAt on reactivation', () => {
    expect(
      applyClientStatus(discharged, 'active', NOW).dischargedAt,
    ).toBeNull();
  });
});

describe('listClientDueDates', () => {
  it.each([
    ['2027-01-08', ['IEP 3 days overdue']],
    [TODAY, ['IEP due today']],
    ['2027-01-12', ['IEP in 1 day']],
    ['2027-02-10', ['IEP in 30 days']],
    ['2027-02-11', []],
  ])(
    'labels a school planReviewDate of %s as %j',
    (planReviewDate, expected) => {
      const client = buildClient({setting: 'school', planReviewDate});

      const dueDates = listClientDueDates(client, TODAY);

      expect(dueDates.map(({label}) => label)).toEqual(expected);
    },
  );

  it('lists the earlier date first', () => {
    const client = buildClient({
      planReviewDate: '2027-01-20',
      reevaluationDate: '2027-01-10',
    });

    expect(listClientDueDates(client, TODAY)).toMatchObject([
      {label: 'Re-evaluation 1 day overdue', isOverdue: true},
      {label: 'Plan review in 9 days', isOverdue: false},
    ]);
  });

  it('lists nothing for a discharged client', () => {
    const client = buildClient({status: 'discharged', planReviewDate: TODAY});

    expect(listClientDueDates(client, TODAY)).toEqual([]);
  });
});
