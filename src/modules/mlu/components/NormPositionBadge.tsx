import type {ReactNode} from 'react';
import {Badge, type BadgeProps} from '@components/Badge';
import {mluStrings} from '@locales/mlu';
import type {NormPosition} from '../helpers/mluNorms';

const APPEARANCES: Record<NormPosition, Omit<BadgeProps, 'label'>> = {
  below: {tone: 'warning', icon: 'arrow-down'},
  within: {tone: 'success', icon: 'check'},
  above: {tone: 'teal', icon: 'arrow-up'},
};

export function NormPositionBadge({
  position,
}: {
  position: NormPosition;
}): ReactNode {
  return (
    <Badge
      label={mluStrings.norm.positions[position]}
      {...APPEARANCES[position]}
    />
  );
}
