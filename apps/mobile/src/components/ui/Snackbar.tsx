import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useStillness } from '@/providers/motion';
import { usePrompts } from '@/providers/prompts';
import { colors, COLUMN_WIDTH, layout, space } from '@/theme';

import { RISE } from './entrances';
import { Glyph } from './Glyph';
import { Tap } from './Tap';
import { Txt } from './Txt';

const SHOWN_FOR = 5000;

export function Snackbar() {
  const { state, notify } = usePrompts();
  const { notice, noticeLift } = useStore(state);
  const isStill = useStillness();
  const marginBottom = useSafeAreaInsets().bottom + noticeLift + space.md;

  useAnnouncement(notice?.text);
  useEffect(() => {
    if (!notice) return;
    const timeout = setTimeout(() => notify(null), SHOWN_FOR);
    return () => clearTimeout(timeout);
  }, [notice, notify]);

  function undo() {
    notify(null);
    notice?.undo?.();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.area]}>
      {notice && (
        <Animated.View
          style={[
            layout.frosted,
            layout.row,
            styles.bar,
            { marginBottom },
            !notice.undo && styles.passive,
            !isStill && RISE,
          ]}
        >
          {notice.isError && <Glyph name="triangle-alert" size={18} color={colors.danger} />}
          <Txt role={notice.isError ? 'alert' : 'status'} color={colors.text} style={styles.text}>
            {notice.text}
          </Txt>
          {notice.undo && (
            <Tap onPress={undo} style={layout.centre}>
              <Txt kind="strong" color={colors.accent}>
                Undo
              </Txt>
            </Tap>
          )}
        </Animated.View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  area: {
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: COLUMN_WIDTH - 2 * space.md,
    paddingHorizontal: space.lg,
    borderColor: colors.frostStrong,
    backgroundColor: colors.raised,
    boxShadow: '0 8px 24px rgba(0,0,0,0.5)',
  },
  passive: { pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: space.md + 2 },
});
