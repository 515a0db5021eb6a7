import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { space } from '@/theme';

/** One line of pills that scrolls sideways, out to the column's edges. */
export function PillStrip(props: ScrollViewProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.xl },
  content: { gap: space.sm, paddingHorizontal: space.xl },
});
