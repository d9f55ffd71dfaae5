import { Easing } from 'react-native-reanimated';

/** Shared by the sheets and the controls above them, so that their animations stay synchronised. */
export const slideEasing = Easing.out(Easing.cubic);
