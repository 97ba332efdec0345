import { useWindowDimensions } from 'react-native';

const LARGE = 1.3;

/** Whether the system's text is so large that things side by side should give way to it. */
export const useLargeText = () => useWindowDimensions().fontScale > LARGE;
