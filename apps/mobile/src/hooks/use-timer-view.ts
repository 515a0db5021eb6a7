import { timerView } from '@hourwick/core/timer';

import { useData } from '@/providers/tracker';

export const useTimerView = () =>
  timerView({
    categories: useData('categories'),
    timerRuntime: useData('timerRuntime'),
    timerSettings: useData('timerSettings'),
  });
