import { type StoreApi, useStore } from 'zustand';

import type { Tracker, TrackerState } from '@/stores/tracker';

import { requiredContext } from './required-context';

export const [TrackerContext, useTracker] = requiredContext<Tracker>('tracker');

const [TrackerStateContext, useStateStore] = requiredContext<StoreApi<TrackerState>>('tracker state');
export { TrackerStateContext };

export const useTracked = <T>(select: (state: TrackerState) => T): T => useStore(useStateStore(), select);

export const useLedger = () => useTracked((state) => state.ledger);
export const useLocale = () => useTracked((state) => state.ledger.locale);
export const useToday = () => useTracked((state) => state.ledger.today);

type Data = TrackerState['ledger']['data'];
export const useData = <K extends keyof Data>(part: K): Data[K] =>
  useTracked((state) => state.ledger.data[part]);
