import { router } from 'expo-router';
import { memo } from 'react';

import { TabPage, TabScroll } from '@/components/shell/TabPage';
import { RoundButton } from '@/components/ui/RoundButton';
import { useTimerView } from '@/hooks/use-timer-view';

import { AlertsBanner } from './AlertsBanner';
import { CyclePips } from './CyclePips';
import { Dial } from './Dial';
import { FocusTiles } from './FocusTiles';
import { QuickPresets } from './Presets';
import { SubjectButton } from './SubjectButton';
import { Transport } from './Transport';

export const FocusScreen = memo(function FocusScreen() {
  const timer = useTimerView();
  return (
    <TabPage
      title="Focus"
      eyebrow={`${timer.position} of ${timer.cycleLength}`}
      eyebrowTestID="cycle-position"
      mood={timer.phase}
      tools={
        <RoundButton
          label="Timer settings"
          glyph="sliders-horizontal"
          onPress={() => router.navigate('/timer-settings')}
        />
      }
    >
      <TabScroll centred>
        <SubjectButton category={timer.category} title={timer.title} />
        <Dial timer={timer} />
        {timer.canStop ? <CyclePips timer={timer} /> : <QuickPresets />}
        <Transport timer={timer} />
        <AlertsBanner
          isNeeded={timer.status !== 'idle'}
          text="Allow notifications to hear when a phase ends"
        />
        <FocusTiles />
      </TabScroll>
    </TabPage>
  );
});
