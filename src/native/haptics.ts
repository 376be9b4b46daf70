import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type {
  HapticFeedback,
  HapticsService,
} from '../services/haptics.service';

const TYPE_BY_FEEDBACK: Record<HapticFeedback, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactMedium,
  success: HapticFeedbackTypes.notificationSuccess,
  error: HapticFeedbackTypes.notificationError,
};

export const hapticsService: HapticsService = {
  triggerFeedback: feedback => trigger(TYPE_BY_FEEDBACK[feedback]),
};
