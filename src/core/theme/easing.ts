import { Easing } from 'react-native-reanimated';

/** Shared by the sheets and the controls that ride on them, so that they move as one. */
export const slideEasing = Easing.out(Easing.cubic);
