import type {ReactNode} from 'react';
import {Badge} from '@components/Badge';
import {fluencyStrings} from '@locales/fluency';
import type {Tone} from '@styles/colors';
import type {Severity} from '../types';

const SEVERITY_TONES: Record<Severity, Tone> = {
  typical: 'success',
  mild: 'warning',
  moderate: 'orange',
  severe: 'error',
};

export function SeverityBadge({severity}: {severity: Severity}): ReactNode {
  return (
    <Badge
      label={fluencyStrings.severities[severity]}
      tone={SEVERITY_TONES[severity]}
    />
  );
}
