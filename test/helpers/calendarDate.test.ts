import {
  countDaysBetween,
  maskTypedDate,
  parseTypedDate,
} from '@helpers/calendarDate';

describe('parseTypedDate', () => {
  it.each([
    ['06/15/1941', '1941-06-15'],
    [' 3/1/2018 ', '2018-03-01'],
    ['02/29/2020', '2020-02-29'],
    ['02/29/2021', null],
    ['13/01/2020', null],
    ['03/01/18', null],
  ])('parses %j as %j', (text, expectedDate) => {
    expect(parseTypedDate(text)).toBe(expectedDate);
  });
});

describe('maskTypedDate', () => {
  it.each([
    ['06151941', '06/15/1941'],
    ['061', '06/1'],
    ['06/', '06/'],
    ['6-15-1941', '6/15/1941'],
    ['3/1/2018', '3/1/2018'],
  ])('turns %j into %j', (text, expectedText) => {
    expect(maskTypedDate(text)).toBe(expectedText);
  });
});

it('counts calendar days across a daylight-saving change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});
