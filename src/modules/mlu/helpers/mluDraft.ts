import {toCalendarDate} from '@helpers/calendarDate';
import {createOptionalNumberSchema} from '@helpers/formSchemas';
import {mluStrings} from '@locales/mlu';
import {calculateAgeMonths, type Client} from '@modules/clients';
import type {DraftKind, DraftStore} from '@modules/samples';
import {mluSampleTable} from '../repository';
import type {AnalyzeUtterance, MluDraft} from '../types';
import {calculateMlu} from './calculateMlu';
import {createUtterance, parseEntry} from './utterances';

const MAX_AGE_MONTHS = 120 * 12;

export type MluDraftStore = DraftStore<MluDraft>;

export const ageMonthsSchema = createOptionalNumberSchema({
  minimum: 0,
  maximum: MAX_AGE_MONTHS,
  message: mluStrings.invalidAge(MAX_AGE_MONTHS),
});

export const MLU_DRAFT_KIND: DraftKind<MluDraft> = {
  name: 'mlu',
  createDraft: fields => ({
    ...fields,
    ageText: null,
    utterances: [],
    entryText: '',
  }),
  isEmpty: ({utterances, entryText}) => utterances.length === 0 && !entryText,
  async createEditDraft(executor, sampleId) {
    const sample = await mluSampleTable.find(executor, sampleId);
    return (
      sample && {
        id: sample.id,
        clientId: sample.clientId,
        date: sample.date,
        isEdit: true,
        changeCount: 0,
        ageText: sample.ageMonths === null ? null : String(sample.ageMonths),
        utterances: sample.utterances,
        entryText: '',
      }
    );
  },
};

/** The typed age, or else the client's age on the day of the sample. */
export function getAgeText(
  {ageText, date}: MluDraft,
  client: Client | undefined,
): string {
  if (ageText !== null) {
    return ageText;
  }
  return client?.dob
    ? String(calculateAgeMonths(client.dob, toCalendarDate(date)))
    : '';
}

/** Adds the lines of `text` and empties the entry field. Returns false when `parseEntry` refuses it. */
export function addUtterances(
  store: MluDraftStore,
  text: string,
  analyzeUtterance: AnalyzeUtterance,
): boolean {
  const {utterances} = store.getState();
  const {lines} = parseEntry(text, utterances.length);
  if (lines && text !== '') {
    store.update({
      entryText: '',
      utterances: [
        ...utterances,
        ...lines.map(line => createUtterance(line, analyzeUtterance)),
      ],
    });
  }
  return lines !== undefined;
}

/** Rejects when the age is not valid or no utterance counts. */
export async function saveMluDraft(
  store: MluDraftStore,
  client: Client,
): Promise<void> {
  const draft = store.getState();
  const {id, date, utterances} = draft;
  const ageMonths = ageMonthsSchema.parse(getAgeText(draft, client));
  const {mlu} = calculateMlu(utterances);
  if (mlu === null) {
    throw new RangeError(`MLU draft ${id} has no utterance with morphemes > 0`);
  }
  await store.close(transaction =>
    mluSampleTable.save(transaction, [
      {id, clientId: client.id, date, ageMonths, utterances, mlu},
    ]),
  );
}

/** Deletes the saved sample that `store` edits. */
export function deleteMluSample(store: MluDraftStore): Promise<void> {
  return store.close(transaction =>
    mluSampleTable.remove(transaction, [store.getState().id]),
  );
}
