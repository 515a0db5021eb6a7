import { PHASE_NAMES } from '@hourwick/core/timer';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useTimerView } from '@/hooks/use-timer-view';
import { useServices } from '@/providers/services';
import { useData } from '@/providers/tracker';

const STATUS_WORDS = { idle: 'is next', running: 'is running', paused: 'is paused' };

/** What the timer does on every screen: it announces each phase change, and can keep the screen on. */
export function TimerEffects() {
  const services = useServices();
  const { phase, status } = useTimerView();
  const staysAwake = useData('timerSettings').keepAwake && phase === 'work' && status === 'running';
  useEffect(() => (staysAwake ? services.keepAwake() : undefined), [staysAwake, services]);

  const news = `${PHASE_NAMES[phase]} ${STATUS_WORDS[status]}`;
  const lastNews = useRef(news);
  useEffect(() => {
    if (news !== lastNews.current) AccessibilityInfo.announceForAccessibility(news);
    lastNews.current = news;
  }, [news]);
  return null;
}
