import {
  BILLING_CATEGORIES,
  billingCodeSchema,
  getBillingCode,
  getListBadge,
  searchCodes,
  type BillingCategory,
} from '@modules/billing';
import {BILLING_CODES} from '../../../src/modules/billing/catalog';

const codes = BILLING_CODES.map(entry => entry.code);

function findCodes(query: string, category?: BillingCategory) {
  return searchCodes(query, category).map(entry => entry.code);
}

describe('BILLING_CODES', () => {
  it('matches billingCodeSchema', () => {
    expect(billingCodeSchema.array().parse(BILLING_CODES)).toEqual(
      BILLING_CODES,
    );
  });

  it('has no duplicate code', () => {
    expect(new Set(codes).size).toBe(codes.length);
  });

  it('references only codes that it contains', () => {
    const referencedCodes = BILLING_CODES.flatMap(entry =>
      [
        entry.baseCode,
        entry.relatedCodes,
        entry.modifierCodes,
        entry.replacementCodes,
      ].flatMap(reference => reference ?? []),
    );

    expect(codes).toEqual(expect.arrayContaining(referencedCodes));
  });

  it('has at least two tips for each procedure', () => {
    expect(
      BILLING_CODES.filter(
        ({system, tips}) => system === 'cpt' && tips.length < 2,
      ),
    ).toEqual([]);
  });

  it.each(BILLING_CATEGORIES)('has a code in the category %s', category => {
    expect(findCodes('', category)).not.toEqual([]);
  });
});

describe('searchCodes', () => {
  it('lists the ten replacements after 92507', () => {
    expect(findCodes('92507').join(' ')).toBe(
      '92507 92654 92655 92656 92657 92658 92659 92660 92661 92662 92663',
    );
  });

  it.each([
    ['9252', '92526'],
    ['CPT 92526', '92526'],
    [' Swallow  TREAT ', '92526'],
    ['barium', '92611'],
    ['r1312', 'R13.12'],
    ['R13.1', 'R13.12'],
    ['parkinson’s', 'G20.A1'],
    ['kx', 'KX'],
  ])('finds for %j the code %s', (query, expectedCode) => {
    expect(findCodes(query)).toContain(expectedCode);
  });

  it.each(['92527', '((', 'xylophone'])('finds nothing for %j', query => {
    expect(findCodes(query)).toEqual([]);
  });

  it('lists a fluency evaluation under both of its categories', () => {
    expect(findCodes('', 'fluency')).toContain('92521');
    expect(findCodes('', 'evaluation')).toContain('92521');
  });
});

describe('getListBadge', () => {
  it.each([
    ['92507', '2026-12-31', 'Untimed'],
    ['92507', '2027-01-01', 'Ended Dec 31, 2026'],
    ['92654', '2026-12-31', 'Starts Jan 1, 2027'],
    ['92654', '2027-01-01', 'Timed · 30 min'],
  ])('labels %s on %s as %j', (code, today, expectedLabel) => {
    expect(getListBadge(getBillingCode(code), today).label).toBe(expectedLabel);
  });
});
