import { View } from 'react-native';

const FILL = { position: 'absolute', width: '100%', height: '100%', borderRadius: 'inherit' };

/** A browser draws SVG by itself, which keeps expo-image out of the launch. */
export function Drawing({ source, contentFit = 'cover', contentPosition, style }) {
  const fit = { ...FILL, objectFit: contentFit, objectPosition: contentPosition };
  return (
    <View style={style}>
      <img src={source.uri} alt="" draggable={false} style={fit} />
    </View>
  );
}
