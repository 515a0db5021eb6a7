import { type Day, formatDuration, formatSpan } from '@hourwick/core/calendar';
import { type Block, deleteEntry } from '@hourwick/core/entries';
import { lengthOf, sharedLength } from '@hourwick/core/model';
import { memo, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Glyph } from '@/components/ui/Glyph';
import { useLocale, useTracker } from '@/providers/tracker';
import { colors, duration, layout, radius, space, tint } from '@/theme';

import { EntryCard, openEntry } from './EntryCard';

const SLOP = 12;
const DELETE_PAST = 96;
const ACTIONS = [{ name: 'delete', label: 'Delete' }];

export interface SwipeRowProps extends Block {
  day: Day;
}

/** An entry on the Timeline. Swiping it to the left deletes it. */
export const SwipeRow = memo(function SwipeRow({ entry, day, ...span }: SwipeRowProps) {
  const tracker = useTracker();
  const locale = useLocale();
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  // The list reuses rows for other entries. Reading the id from here spares rebuilding the gesture for each.
  const id = useRef(entry.id);
  useLayoutEffect(() => {
    id.current = entry.id;
  });

  const release = useCallback(
    async (deletes: boolean) => {
      const isGone = deletes && (await tracker.run(deleteEntry(id.current), { undo: 'Entry deleted.' }));
      offset.set(isGone ? 0 : withTiming(0, { duration: duration.quick }));
      setTimeout(() => setIsSwiping(false), duration.quick);
    },
    [tracker, offset],
  );

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(-SLOP)
        .failOffsetY([-SLOP, SLOP])
        .onStart(() => scheduleOnRN(setIsSwiping, true))
        .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
        .onEnd(({ translationX }, completed) =>
          scheduleOnRN(release, completed && translationX < -DELETE_PAST),
        ),
    [offset, release],
  );

  const onThisDay = sharedLength(span, locale.calendar.spanOf(day));
  return (
    <View style={[layout.column, styles.row]}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={slide}>
          <EntryCard
            testID="entry-row"
            entry={entry}
            length={lengthOf(span)}
            when={formatSpan(span, locale)}
            remark={
              onThisDay < lengthOf(span)
                ? `Crosses midnight · ${formatDuration(onThisDay)} on this day`
                : null
            }
            // A swipe with a mouse ends in a press too.
            onPress={() => isSwiping || openEntry(entry)}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={() => release(true)}
          />
          {isSwiping && (
            <View style={styles.bin}>
              <Glyph name="trash" color={colors.danger} />
            </View>
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { overflow: 'hidden', paddingVertical: space.xs },
  bin: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: '100%',
    justifyContent: 'center',
    marginLeft: space.sm,
    paddingLeft: space.xxl,
    borderRadius: radius.card,
    backgroundColor: tint(colors.danger, 0.18),
  },
});
