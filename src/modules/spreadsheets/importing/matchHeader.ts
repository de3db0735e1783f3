import {normalizeSearchText} from '@helpers/text';
import type {ImportField} from '../types';

const MAX_HEADER_LENGTH = 80;
const SUBJECT_PREFIX =
  /^(student|client|patient|child|resident|pupil|learner)s?(legal)?|^legal/;

/** Each pattern matches a header without its subject, spaces, digits or punctuation. */
const HEADER_PATTERNS: [ImportField, RegExp][] = [
  ['firstName', /^((first|given|fore)(name)?|fname|namefirst)$/],
  [
    'lastName',
    /^((last|family)(name)?(or)?(initial)?|surname|lname|namelast)$/,
  ],
  [
    'fullName',
    /^((full)?names?(of(student|client|patient|child))?|(name)?(lastfirst|firstlast|firstandlast|lastnamefirstname)(name|middle|mi)?)$/,
  ],
  ['dob', /^(dob|dateofbirth|birthdate|birthday|born|bdate)/],
  [
    'diagnosis',
    /^(primary|secondary|medical|treatment|speech)?(diagnosis|diagnoses|dx|disability|disabilities|disorder|eligibility|exceptionality)(category|description|type)?$/,
  ],
  [
    'siteName',
    /^(current|home|attending|serving|service)?(site|school|facility|building|campus|location)(name|site|ofattendance)?$/,
  ],
  [
    'reevaluationDate',
    /^(dateof)?(next)?((re|threeyear|year|triennial)(re)?(eval(uation)?|assessment)|triennial(review)?|(?<=next)eval(uation)?)(due)?(date)?$/,
  ],
  [
    'planReviewDate',
    /^(dateof)?(next)?((annual)?(plan|iep|ifsp)?review(iep)?|annual(iep)?|(?<=next)iep|(iep|ifsp|plan|poc)(due|end|expiration)|recert(ification)?)(due)?(date)?$/,
  ],
  [
    'goalText',
    /^(annual|measurableannual|iep|longterm|shortterm)?(goal|objective)s?(text|description|statement)?$/,
  ],
  ['domain', /^(goal|skill)?(domain|area|areaofneed)$|^goal(category|type)$/],
  [
    'baseline',
    /^(goal)?(baseline|presentlevels?)(%|pct|percent|accuracy|data|score)*$/,
  ],
  [
    'target',
    /^(goal)?(target|criterion|criteria|mastery(criteria|criterion)?)(%|pct|percent|accuracy|score)*$/,
  ],
];

/** Returns null for a column that the import drops. */
export function matchHeader(header: string): ImportField | null {
  if (header.length > MAX_HEADER_LENGTH) {
    return null;
  }
  const text = normalizeSearchText(header)
    .replace(/name ?\((first|last)\)/, 'name$1')
    .replace(/\(.*?\)/g, '')
    .replace(/[^a-z#%]/g, '');
  const subjectFreeText = text.replace(SUBJECT_PREFIX, '');
  if (subjectFreeText === '') {
    // "Student" is a header, but "Student 1" is a name.
    return text === '' || /\d/.test(header) ? null : 'fullName';
  }
  const match = HEADER_PATTERNS.find(([, pattern]) =>
    pattern.test(subjectFreeText),
  );
  return match?.[0] ?? null;
}
