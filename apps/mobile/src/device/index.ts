import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/providers/services';

import { deviceFiles } from './files';
import { readLocale } from './locale';
import { createNotifications } from './notifications';
import { DateField, TimeField } from './pickers';
import { haptics, keepAwake } from './signals';

export const createDeviceServices = (): Services => ({
  // Not the package's default export: that is the old store, which has no atomic batch.
  storage: createAsyncStorage('hourwick'),
  ...createNotifications(),
  files: deviceFiles,
  haptics,
  keepAwake,
  readLocale,
  newId: randomUUID,
  DateField,
  TimeField,
});
