import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { router } from 'expo-router';

import { ActionButton } from '@/components/ui/ActionButton';
import { Glows } from '@/components/ui/Glows';
import { RoundButton } from '@/components/ui/RoundButton';
import { Txt } from '@/components/ui/Txt';
import { layout, space } from '@/theme';

export interface PageProps {
  title: string;
  /** The main action, in the header, where the keyboard cannot cover it. It turns Back into Close. */
  action?: { label: string; onPress: () => void; disabled?: boolean };
  children: ReactNode;
}

/** A screen above the tabs. */
export function Page({ title, action, children }: PageProps) {
  return (
    <PageGround>
      <View style={[layout.column, layout.row, styles.header]}>
        <RoundButton
          label={action ? 'Close' : 'Back'}
          glyph={action ? 'x' : 'arrow-left'}
          onPress={() => router.back()}
        />
        <Txt kind="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3} style={layout.fill}>
          {title}
        </Txt>
        {action && <ActionButton inBar {...action} />}
      </View>
      {children}
    </PageGround>
  );
}

export function PageGround({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={[layout.fill, { paddingTop: useSafeAreaInsets().top }]}>
      <Glows mood="plain" />
      {children}
    </KeyboardAvoidingView>
  );
}

export function PageScroll({ children }: { children: ReactNode }) {
  const paddingBottom = useSafeAreaInsets().bottom + space.xxxl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.md },
  content: { gap: space.xl, paddingTop: space.sm },
});
