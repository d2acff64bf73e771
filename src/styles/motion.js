import { ReduceMotion } from 'react-native-reanimated';

// Reanimated skips animations under Reduce Motion. Fades opt out, since they replace the movement.
export const fadeTiming = { duration: 250, reduceMotion: ReduceMotion.Never };
export const slideTiming = { duration: 250 };
export const quickTiming = { duration: 120 };
export const pulseTiming = { duration: 800 };
export const pressSpring = { duration: 120, dampingRatio: 1 };

export const PRESSED_SCALE = 0.96;
export const PRESSED_OPACITY = 0.7;
export const LIKE_OVERSHOOT_SCALE = 1.15;
