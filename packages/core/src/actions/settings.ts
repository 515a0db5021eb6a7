import { type Action, patch } from '../change';
import type { AppSettings } from '../model';

export const saveAppSettings =
  (changes: Partial<AppSettings>): Action =>
  (change) =>
    patch(change, { appSettings: { ...change.data.appSettings, ...changes } });
