import type {IrrStanding} from '../domain/underwriting/irrOutcome';
import type {Tone} from './tokens';

export const IRR_STANDING_TONES: Record<IrrStanding, Tone> = {
  meetsTarget: 'accent',
  belowTarget: 'caution',
  loss: 'loss',
};
