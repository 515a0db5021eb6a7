import { ScrollView, type ScrollViewProps, useWindowDimensions } from 'react-native';

import { useColumnWidth } from '@/hooks/use-room';
import { space } from '@/theme';

/** A horizontally scrolling row of pills. It starts at the content column and is clipped by the window. */
export function PillStrip(props: ScrollViewProps) {
  const columnMargin = (useWindowDimensions().width - useColumnWidth()) / 2;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -columnMargin }}
      contentContainerStyle={{ gap: space.sm, paddingHorizontal: columnMargin }}
      {...props}
    />
  );
}
