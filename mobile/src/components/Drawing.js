import { Image } from 'expo-image';

/** One of assets/drawings. Decoration only: the text beside it carries the meaning. */
export const Drawing = (props) => (
  <Image accessible={false} accessibilityLabel="" alt="" draggable={false} {...props} />
);
