import {subDays} from 'date-fns/subDays';
import {toCalendarDate} from '@helpers/calendarDate';
import {clampNumber} from '@helpers/numbers';
import {calculateAgeMonths, type Client} from '@modules/clients';
import {calculateMlu, type MluSample} from '@modules/mlu';
import {createRandom} from './createRandom';

const UTTERANCE_COUNT = 50;
const DAY_COUNTS = [118, 82, 46, 11];

/** Invented utterances. Those at index n have n + 2 morphemes. */
const UTTERANCES_BY_LENGTH = [
  ['more juice', 'my turn', 'big truck', 'go up'],
  ['he jumped', 'two cats', 'I want that', "mommy's car"],
  ['the baby sleeping', "it's too big", 'I need the glue', 'she likes it'],
  [
    "he's running away",
    'put it in the box',
    'I kicked the ball',
    'we saw three ducks',
  ],
  ["I can't find my shoe", 'the dog wants a bone', "she's eating my cookie"],
  ['we played outside with my dad', "that's where the horses sleep"],
];

/** Four samples whose MLU rises. The client must have a date of birth. */
export function generateMluSamples(client: Client, now: number): MluSample[] {
  const random = createRandom(client.firstName.length * 7919);
  const startOffset = client.diagnoses.includes('Speech sound disorder')
    ? 0.6
    : -0.6;
  return DAY_COUNTS.map((dayCount, index) => {
    const date = subDays(now, dayCount).getTime();
    const utterances = Array.from({length: UTTERANCE_COUNT}, () => {
      const lengthIndex = clampNumber(
        Math.floor(startOffset + index * 0.4 + random() * 4),
        0,
        UTTERANCES_BY_LENGTH.length - 1,
      );
      const texts = UTTERANCES_BY_LENGTH[lengthIndex]!;
      return {
        text: texts[Math.floor(random() * texts.length)]!,
        morphemes: lengthIndex + 2,
      };
    });
    return {
      id: `mlu-${client.id}-${index}`,
      clientId: client.id,
      date,
      ageMonths: calculateAgeMonths(client.dob!, toCalendarDate(date)),
      utterances,
      mlu: calculateMlu(utterances).mlu!,
    };
  });
}
