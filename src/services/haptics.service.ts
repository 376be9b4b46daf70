export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error';

export interface HapticsService {
  triggerFeedback(feedback: HapticFeedback): void;
}
