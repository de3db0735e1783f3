import {formatFullDate} from '@helpers/dateFormats';
import {joinSections, type TextSection} from '@helpers/joinSections';
import {formatList} from '@locales/plural';
import {soapText} from '@locales/soap';
import type {Client} from '@modules/clients';
import {endSentence} from './sentences';
import {ADJECTIVE_GROUPS, REPORT_PHRASES, type SoapFields} from './soapForm';

export function getSubjectName(client: Client | undefined): string {
  return client?.firstName ?? soapText.unnamedClient;
}

function formatSubjectivePhrases(
  phrases: SoapFields['phrases'],
  name: string,
): string {
  const adjectiveLists = ADJECTIVE_GROUPS.map(group =>
    formatList(
      group
        .filter(phrase => phrases.includes(phrase))
        .map(phrase => soapText.adjectives[phrase]),
    ),
  ).filter(Boolean);
  const reports = REPORT_PHRASES.filter(phrase => phrases.includes(phrase)).map(
    phrase => soapText.reports[phrase](name),
  );
  return [
    ...(adjectiveLists.length > 0
      ? [soapText.presentation(name, adjectiveLists)]
      : []),
    ...reports,
  ].join(' ');
}

/** Typed text continues the paragraph, unless it starts a list. */
function formatSection(
  heading: string,
  chosenText: string,
  typedText: string,
): TextSection {
  const separator = typedText.startsWith('- ') ? '\n' : ' ';
  const body = [chosenText, endSentence(typedText)]
    .filter(Boolean)
    .join(separator);
  return body === '' ? [] : [`${heading}:`, body];
}

/** Returns null when every section is empty. */
export function formatSoapNote(
  fields: SoapFields,
  client: Client | undefined,
  signature: string,
): string | null {
  const name = getSubjectName(client);
  const {progressStatement, planChoice} = fields;
  const body = joinSections([
    formatSection(
      soapText.subjective,
      formatSubjectivePhrases(fields.phrases, name),
      fields.subjective,
    ),
    formatSection(soapText.objective, '', fields.objective),
    formatSection(
      soapText.assessment,
      progressStatement ? soapText.statements[progressStatement](name) : '',
      fields.assessment,
    ),
    formatSection(
      soapText.plan,
      planChoice ? soapText.plans[planChoice] : '',
      fields.plan,
    ),
  ]);
  return body === ''
    ? null
    : joinSections([
        [
          soapText.title,
          client && soapText.client(client.firstName),
          soapText.date(formatFullDate(fields.date)),
        ],
        [body],
        [signature],
      ]);
}
