import {formatFullDate} from '@helpers/dateFormats';
import {commonStrings} from '@locales/common';
import {fluencyStrings as strings} from '@locales/fluency';
import {DISFLUENCY_TYPES, type FluencySample} from '../types';
import {formatRate} from './metrics';

/** Plain text for an EMR. It does not name the client. */
export function formatFluencySummary(sample: FluencySample): string {
  const {counts, notes} = sample;
  const severity = strings.severities[sample.severity];
  return [
    strings.sample.summaryTitle(formatFullDate(sample.date)),
    `${strings.words}: ${sample.wordCount}`,
    `${strings.pctSld}: ${formatRate(sample.pctSLD)}`,
    `${strings.sample.disfluencyRate}: ${formatRate(sample.per100)}`,
    `${strings.severity}: ${severity} (${strings.screeningOnly.toLowerCase()})`,
    ...DISFLUENCY_TYPES.filter(type => counts[type] > 0).map(
      type => `${strings.types[type].name}: ${counts[type]}`,
    ),
    ...(notes ? [`${commonStrings.notes}: ${notes}`] : []),
  ].join('\n');
}
