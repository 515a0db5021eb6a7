import { createContext, use } from 'react';

/** True until the settings have been read. */
export const StillnessContext = createContext(true);

/** Whether motion is reduced, by the app's setting or the system's. */
export const useStillness = () => use(StillnessContext);
