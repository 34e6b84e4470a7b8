import { noop } from 'es-toolkit/function/noop';
import {
  impactAsync,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { Haptics } from '../../core/runtime';

const FEEDBACK = {
  select: selectionAsync,
  impact: impactAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const expoHaptics: Haptics = {
  play(kind) {
    // A phone without a vibration motor rejects.
    FEEDBACK[kind]().catch(noop);
  },
};
