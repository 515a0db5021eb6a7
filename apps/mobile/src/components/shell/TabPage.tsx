import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glows } from '@/components/ui/Glows';
import { RoundButton } from '@/components/ui/RoundButton';
import { Txt } from '@/components/ui/Txt';
import { useInSight } from '@/hooks/use-in-sight';
import { useStillness } from '@/providers/motion';
import { layout, type Mood, space } from '@/theme';

import { RUNNING_BAR_HEIGHT, TAB_BAR_HEIGHT } from './tabs';

export interface TabPageProps {
  title: string;
  eyebrow: string;
  eyebrowTestID?: string;
  mood: Mood;
  /** Buttons to the left of the gear. */
  tools?: ReactNode;
  children: ReactNode;
}

function DriftingGlows({ mood }: { mood: Mood }) {
  const isStill = useStillness();
  return <Glows mood={mood} moving={useInSight() && !isStill} />;
}

const GEAR = <RoundButton label="Settings" glyph="settings" onPress={() => router.navigate('/settings')} />;

export function TabPage({ title, eyebrow, eyebrowTestID, mood, tools, children }: TabPageProps) {
  return (
    <View style={[layout.fill, { paddingTop: useSafeAreaInsets().top }]}>
      <DriftingGlows mood={mood} />
      <View style={[layout.column, styles.header]}>
        <Txt kind="eyebrow" testID={eyebrowTestID} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {eyebrow}
        </Txt>
        <View style={layout.tightRow}>
          <Txt kind="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.1} style={layout.fill}>
            {title}
          </Txt>
          {tools}
          {GEAR}
        </View>
      </View>
      {children}
    </View>
  );
}

/** A tab's content, which scrolls under the tab bar and the running bar. */
export function TabScroll({ centred, children }: { centred?: boolean; children: ReactNode }) {
  const paddingBottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + RUNNING_BAR_HEIGHT + space.md;
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[layout.column, layout.stack, centred && styles.centred, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.lg, paddingBottom: space.sm },
  centred: { flexGrow: 1, justifyContent: 'center' },
});
