import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '#hooks/useLargeText';
import { layout } from '#styles/layout';
import { space } from '#styles/theme';

/** Short fields side by side, or one under another where text is large. */
export function SideBySide({ children }) {
  if (useLargeText()) return children;
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={layout.fill}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.md } });
