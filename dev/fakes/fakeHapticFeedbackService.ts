import type {
  HapticEvent,
  HapticFeedbackService,
} from '../../src/services/HapticFeedbackService';

type FakeHapticFeedbackService = HapticFeedbackService & {
  playedEvents: HapticEvent[];
};

export function createFakeHapticFeedbackService(): FakeHapticFeedbackService {
  const playedEvents: HapticEvent[] = [];
  return {
    playedEvents,
    playFeedback(event) {
      playedEvents.push(event);
    },
  };
}
