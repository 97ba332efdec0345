import { useWindowDimensions } from 'react-native';
import { size } from '#styles/theme';

/** Whether there is room for two columns, or for the console's sidebar and tables. */
export function useWide() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= size.wide;
}
