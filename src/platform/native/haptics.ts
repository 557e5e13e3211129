import {trigger} from 'react-native-haptic-feedback';
import type {HapticEffect} from '..';

const FEEDBACK_TYPES = {
  tap: 'impactLight',
  impact: 'impactMedium',
  success: 'notificationSuccess',
} as const;

export function playHaptic(effect: HapticEffect): void {
  trigger(FEEDBACK_TYPES[effect]);
}
