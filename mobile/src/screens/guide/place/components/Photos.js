import { Image } from 'expo-image';
import { useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Drawing } from '#components/Drawing';
import { coverDrawing } from '#components/places/drawings';
import { SERVER_URL } from '#config/apiUrl';
import { useText } from '#hooks/useText';
import { size, space } from '#styles/theme';
import { styles } from '../index.styles';

/** A place's photos side by side, or a drawing when none can be shown. */
export function Photos({ place }) {
  const t = useText();
  const [failed, setFailed] = useState([]);
  const page = Math.min(useWindowDimensions().width, size.phone) - 2 * space.lg;
  const paths = (place.photos ?? []).filter((path) => path.startsWith('/') && !failed.includes(path));

  if (!paths.length) return <Drawing source={coverDrawing(place)} style={styles.cover} />;

  // The edge of the next photo shows that there are more.
  const width = paths.length > 1 ? page - space.xxxl : page;
  return (
    <ScrollView horizontal tabIndex={0} style={styles.photos} contentContainerStyle={styles.strip}>
      {paths.map((path, index) => (
        <Image
          key={path}
          source={{ uri: SERVER_URL + path }}
          accessibilityLabel={t('places.photo', { number: index + 1, total: paths.length })}
          onError={() => setFailed((before) => [...before, path])}
          style={[styles.photo, { width }]}
        />
      ))}
    </ScrollView>
  );
}
