export type HapticEvent = 'save' | 'delete' | 'duplicate' | 'purchase';

export interface HapticFeedbackService {
  playFeedback(event: HapticEvent): void;
}
