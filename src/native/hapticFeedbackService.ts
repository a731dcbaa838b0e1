import {trigger} from 'react-native-haptic-feedback';
import type {HapticFeedbackService} from '../services/HapticFeedbackService';

const FEEDBACK_TYPE_BY_EVENT = {
  save: 'notificationSuccess',
  delete: 'notificationWarning',
  duplicate: 'impactMedium',
  purchase: 'notificationSuccess',
} as const;

export const hapticFeedbackService: HapticFeedbackService = {
  playFeedback: event => trigger(FEEDBACK_TYPE_BY_EVENT[event]),
};
