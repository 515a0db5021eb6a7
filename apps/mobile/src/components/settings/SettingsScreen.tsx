import { saveAppSettings } from '@hourwick/core/actions';
import type { AppSettings } from '@hourwick/core/model';
import { router } from 'expo-router';

import { Page, PageScroll } from '@/components/shell/Page';
import { PlainRow, RowGroup, SwitchRow, TapRow } from '@/components/ui/Rows';
import { Segments } from '@/components/ui/Segments';
import { useData, useTracker } from '@/providers/tracker';

import app from '../../../app.json';
import { DataRows } from './DataRows';
import { ReminderRows } from './ReminderRows';

const WEEK_STARTS = { locale: 'Device', mon: 'Monday', sun: 'Sunday' };
const CLOCKS = { locale: 'Device', h12: '12-hour', h24: '24-hour' };

export function SettingsScreen() {
  const tracker = useTracker();
  const settings = useData('appSettings');
  const save = (changes: Partial<AppSettings>) => tracker.run(saveAppSettings(changes));
  return (
    <Page title="Settings">
      <PageScroll>
        <RowGroup>
          <TapRow
            label="Categories"
            detail="Names, colours, order and goals"
            glyph="tag"
            onPress={() => router.navigate('/categories')}
          />
          <TapRow
            label="Focus timer"
            detail="Lengths, auto-start and signals"
            glyph="timer"
            onPress={() => router.navigate('/timer-settings')}
          />
        </RowGroup>
        <RowGroup title="Display">
          <PlainRow label="Week start" glyph="calendar-days">
            <Segments
              label="Week start"
              options={WEEK_STARTS}
              value={settings.weekStart}
              onChange={(weekStart) => save({ weekStart })}
            />
          </PlainRow>
          <PlainRow label="Time format" glyph="clock">
            <Segments
              label="Time format"
              options={CLOCKS}
              value={settings.clock}
              onChange={(clock) => save({ clock })}
            />
          </PlainRow>
          <SwitchRow
            label="Reduce motion"
            detail="No confetti, breathing ring or drifting background"
            glyph="sparkles"
            value={settings.reduceMotion}
            onChange={(reduceMotion) => save({ reduceMotion })}
          />
        </RowGroup>
        <ReminderRows />
        <DataRows />
        <RowGroup title="About">
          <PlainRow
            label={`Hourwick ${app.expo.version}`}
            detail="No account, no ads and no network. Nothing is collected, and nothing leaves this phone unless you export it."
            glyph="shield-check"
          />
        </RowGroup>
      </PageScroll>
    </Page>
  );
}
