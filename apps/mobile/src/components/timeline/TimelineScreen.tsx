import { formatDate } from '@hourwick/core/calendar';
import { hasEntries } from '@hourwick/core/entries';
import { router } from 'expo-router';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabPage } from '@/components/shell/TabPage';
import { ADD_BUTTON_HEIGHT, TAB_BAR_HEIGHT } from '@/components/shell/tabs';
import { RoundButton } from '@/components/ui/RoundButton';
import { useToday, useTracked } from '@/providers/tracker';
import { colors, layout, space } from '@/theme';

import { DayList } from './DayList';
import { MonthSheet } from './MonthSheet';
import { WeekPills } from './WeekPills';

export const TimelineScreen = memo(function TimelineScreen() {
  const today = useToday();
  const day = useTracked((state) => state.pickedDay) ?? today;
  const canSearch = useTracked((state) => hasEntries(state.ledger.data));
  const [isPicking, setIsPicking] = useState(false);
  const dockHeight = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT;

  return (
    <TabPage
      title="Timeline"
      eyebrow={formatDate(day, today, 'EEEE d MMMM')}
      mood="timeline"
      tools={
        <>
          {canSearch && (
            <RoundButton label="Search" glyph="search" onPress={() => router.navigate('/search')} />
          )}
          <RoundButton label="Go to date" glyph="calendar-days" onPress={() => setIsPicking(true)} />
        </>
      }
    >
      <WeekPills day={day} />
      <DayList day={day} bottomSpace={dockHeight + ADD_BUTTON_HEIGHT + space.sm} />
      <View style={[layout.column, styles.corner, { bottom: dockHeight + space.lg }]}>
        <RoundButton
          label="Add activity"
          glyph="plus"
          solid={colors.accent}
          size={ADD_BUTTON_HEIGHT - space.lg}
          iconSize={28}
          onPress={() => router.navigate('/entry')}
          style={styles.add}
        />
      </View>
      {isPicking && <MonthSheet day={day} onClose={() => setIsPicking(false)} />}
    </TabPage>
  );
});

const styles = StyleSheet.create({
  corner: { position: 'absolute', alignItems: 'flex-end', pointerEvents: 'box-none' },
  add: { boxShadow: '0 6px 20px rgba(0,0,0,0.45)' },
});
