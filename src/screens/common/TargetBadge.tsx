import {Badge} from '../../components/Badge';
import {IRR_STANDING_TONES} from '../../constants/irrStandings';
import type {IrrStanding} from '../../domain/underwriting/irrOutcome';

type TargetBadgeProps = {
  standing: IrrStanding;
  /** The formatted target, such as "12%", when there is room to name it. */
  target?: string;
  isOnHeader?: boolean;
};

export function describeStanding(standing: IrrStanding, target?: string) {
  const targetName = target ? `${target} target` : 'target';
  return {
    meetsTarget: `Meets ${targetName}`,
    belowTarget: `Below ${targetName}`,
    loss: 'Loses money',
  }[standing];
}

export function TargetBadge({standing, target, isOnHeader}: TargetBadgeProps) {
  return (
    <Badge
      label={describeStanding(standing, target)}
      tone={IRR_STANDING_TONES[standing]}
      icon={standing === 'meetsTarget' ? 'checkmark' : undefined}
      isOnHeader={isOnHeader}
    />
  );
}
