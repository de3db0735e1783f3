import type {MinutesByArea} from '@modules/billing';
import {formatClaimLines} from '../../../src/modules/billing/helpers/describeCode';
import {suggestCodes} from '../../../src/modules/billing/helpers/suggestCodes';
import {
  countAddOnUnits,
  getMinuteRange,
} from '../../../src/modules/billing/helpers/timedUnits';

function getClaim(
  minutesByArea: MinutesByArea,
  {serviceDate = '2027-01-11', isGroup = false} = {},
) {
  const {basis, lines} = suggestCodes({minutesByArea, serviceDate, isGroup});
  return lines ? formatClaimLines(lines) : basis;
}

describe('suggestCodes', () => {
  it.each([
    [0, 'no_minutes'],
    [15, 'too_short'],
    [16, '92656'],
    [37, '92656'],
    [38, '92656 + 92657'],
    [52, '92656 + 92657'],
    [53, '92656 + 92657 × 2'],
    [67, '92656 + 92657 × 2'],
    [68, '92656 + 92657 × 3'],
  ])('maps %i speech sound minutes to %s', (minutes, expected) => {
    expect(getClaim({speech_sound: minutes})).toBe(expected);
  });

  it.each([
    ['fluency', '92654 + 92655'],
    ['language', '92658 + 92659'],
    ['voice', '92662 + 92663'],
    ['swallowing', '92526'],
  ])('maps 45 minutes of %s to %s', (area, expected) => {
    expect(getClaim({[area]: 45})).toBe(expected);
  });

  it('counts speech sounds and language on their total', () => {
    expect(getClaim({language: 8, speech_sound: 7})).toBe('too_short');
    expect(getClaim({language: 8, speech_sound: 8})).toBe('92660');
    expect(getClaim({language: 19, speech_sound: 19})).toBe('92660 + 92661');
  });

  it('ignores an area with 0 minutes', () => {
    expect(getClaim({language: 30, voice: 0})).toBe('92658');
  });

  it.each<MinutesByArea>([
    {fluency: 20, language: 20},
    {speech_sound: 20, language: 20, voice: 20},
    {swallowing: 20, language: 20},
  ])('suggests nothing for %j', minutesByArea => {
    expect(getClaim(minutesByArea)).toBe('no_rule');
  });

  it('applies no minimum to the untimed swallowing code', () => {
    expect(getClaim({swallowing: 10})).toBe('92526');
  });

  it.each(['2026-12-31', '2027-01-01'])(
    'suggests one unit of 92508 for a group on %s',
    serviceDate => {
      expect(
        getClaim({language: 10, fluency: 50}, {serviceDate, isGroup: true}),
      ).toBe('92508');
    },
  );

  it('suggests nothing for a swallowing group', () => {
    expect(getClaim({swallowing: 30}, {isGroup: true})).toBe('no_rule');
  });

  it('switches from 92507 to the timed codes on January 1, 2027', () => {
    expect(getClaim({language: 45}, {serviceDate: '2026-12-31'})).toBe('92507');
    expect(getClaim({language: 45}, {serviceDate: '2027-01-01'})).toBe(
      '92658 + 92659',
    );
  });

  it('uses 92507 for any communication areas and length in 2026', () => {
    expect(getClaim({voice: 5, fluency: 5}, {serviceDate: '2026-12-31'})).toBe(
      '92507',
    );
  });
});

describe('getMinuteRange', () => {
  it.each([0, 1, 2, 3])('agrees with countAddOnUnits for %i', addOnCount => {
    const {minimum, maximum} = getMinuteRange(addOnCount);

    expect([minimum, maximum, maximum + 1].map(countAddOnUnits)).toEqual([
      addOnCount,
      addOnCount,
      addOnCount + 1,
    ]);
  });
});
