import {parseTypedNumber, roundQuotient} from '@helpers/numbers';

it('rounds a half up where the floating-point quotient falls below it', () => {
  expect(roundQuotient(201, 200, 2)).toBe(1.01);
});

it.each([
  [' 80 ', 80],
  ['4,5', 4.5],
  ['.5', 0.5],
  ['1,000', null],
  ['-3', null],
  ['1e3', null],
  ['', null],
])('parses the typed number %j as %j', (text, expectedNumber) => {
  expect(parseTypedNumber(text)).toBe(expectedNumber);
});
