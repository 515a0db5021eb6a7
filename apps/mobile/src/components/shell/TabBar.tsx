import { BlurView } from 'expo-blur';
import { router } from 'expo-router';
import { memo, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glyph } from '@/components/ui/Glyph';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { colors, layout, space, tint } from '@/theme';

import { TAB_BAR_HEIGHT, TABS } from './tabs';

export interface TabBarProps {
  current: string;
  /** What scrolls under the bar. On Android the bar must not be inside it. */
  blurTarget: RefObject<View | null>;
}

export const TabBar = memo(function TabBar({ current, blurTarget }: TabBarProps) {
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <BlurView tint="dark" intensity={60} blurTarget={blurTarget} blurMethod="dimezisBlurViewSdk31Plus">
      <View style={[styles.bar, { paddingBottom }]}>
        <View role="tablist" style={[layout.column, styles.tabs]}>
          {TABS.map(({ route, href, label, glyph }) => {
            const color = route === current ? colors.accent : colors.muted;
            return (
              <Tap
                key={route}
                role="tab"
                aria-label={label}
                aria-selected={route === current}
                onPress={() => router.navigate(href)}
                style={[layout.centre, styles.tab]}
              >
                {route === current && <View style={styles.marker} />}
                <Glyph name={glyph} size={22} color={color} />
                <Txt kind="caption" color={color} maxFontSizeMultiplier={1.3}>
                  {label}
                </Txt>
              </Tap>
            );
          })}
        </View>
      </View>
    </BlurView>
  );
});

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: tint(colors.ground, 0.8) },
  tabs: { flexDirection: 'row', height: TAB_BAR_HEIGHT - 1, paddingHorizontal: 0 },
  tab: { flex: 1, gap: space.xxs },
  marker: {
    position: 'absolute',
    top: -1,
    width: 28,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.accent,
  },
});
