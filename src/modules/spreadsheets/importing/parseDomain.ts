import {normalizeSearchText} from '@helpers/text';
import {GOAL_DOMAINS, type GoalDomain} from '@modules/goals';

const DOMAIN_PATTERNS: Record<GoalDomain, RegExp> = {
  articulation: /\bartic|phonolog(?!ical aware)|speech sound|intelligib/,
  fluency: /(^|\W)(?<!reading )(dis|dys)?fluen|stutter|stammer|clutter/,
  voice: /voice|\bvocal\b|resonance/,
  pragmatics: /pragmatic|\bsocial (comm|lang|skill)/,
  literacy:
    /literacy|reading|writing|written|spelling|(phonological|phonemic) aware/,
  aac: /\baac\b|augmentative/,
  swallowing: /swallow|dysphagia|feeding/,
  cognition: /cognit|memory|executive func|attention/,
  motor_speech: /motor[ _-]speech|apraxia|dysarthria/,
  language:
    /(?<!speech\W{1,3}|speech and |speech or )language|expressive|receptive|vocab|grammar|syntax|semantic|morpholog|aphasia/,
};

/** Returns null when `text` names no domain or several, so that the clinician is asked. */
export function parseDomain(text: string): GoalDomain | null {
  const searchText = normalizeSearchText(text);
  const domains = GOAL_DOMAINS.filter(domain =>
    DOMAIN_PATTERNS[domain].test(searchText),
  );
  // "Social language" and "written language" name the narrower domain.
  const isQualified = /(social|pragmatic|written) language/.test(searchText);
  const [domain = null, ...otherDomains] = domains.filter(
    candidate => !(isQualified && candidate === 'language'),
  );
  return otherDomains.length === 0 ? domain : null;
}
