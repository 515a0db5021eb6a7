import { DAYS_BEFORE_INSIGHTS, insightsOf } from '@hourwick/core/insights';
import { memo } from 'react';

import { TabPage, TabScroll } from '@/components/shell/TabPage';
import { Blank, ReadingHistory } from '@/components/ui/Blank';
import { Meter } from '@/components/ui/Meter';
import { useLedger } from '@/providers/tracker';

import { InsightCard } from './InsightCard';

export const InsightsScreen = memo(function InsightsScreen() {
  const list = insightsOf(useLedger());
  return (
    <TabPage title="Insights" eyebrow="Your patterns" mood="insights">
      <TabScroll>
        {list.status === 'loading' && <ReadingHistory />}
        {list.status === 'early' && (
          <Blank
            glyph="lightbulb"
            title="Insights appear after a week of tracking."
            detail={`${list.trackedDays} of ${DAYS_BEFORE_INSIGHTS} days tracked`}
          >
            <Meter fraction={list.trackedDays / DAYS_BEFORE_INSIGHTS} />
          </Blank>
        )}
        {list.status === 'ready' &&
          list.insights.map((insight) => <InsightCard key={insight.kind} insight={insight} />)}
        {list.status === 'ready' && list.insights.length === 0 && (
          <Blank
            glyph="lightbulb"
            title="No patterns just now"
            detail="Insights look at the last four weeks. Track a few more days to see new ones."
          />
        )}
      </TabScroll>
    </TabPage>
  );
});
