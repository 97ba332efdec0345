import { Platform, StyleSheet, View } from 'react-native';
import { useWide } from '#hooks/useWide';
import { layout } from '#styles/layout';
import { space } from '#styles/theme';

/**
 * `lead` above the children; or in a wide window, beside them. For a Screen that is `wide`. In a browser, `pinned`
 * children stay in view as `lead` scrolls.
 */
export function Columns({ lead, pinned, children }) {
  const wide = useWide();
  const column = [layout.stack, wide && layout.fill];
  return (
    <View style={wide ? styles.beside : layout.stack}>
      <View style={column}>{lead}</View>
      {children && <View style={[column, wide && pinned && styles.pinned]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xxl },
  pinned: Platform.select({ web: { position: 'sticky', top: space.lg } }),
});
