import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { enableScreens } from 'react-native-screens';

import { haptics, keepAwake } from '@/device/signals';
import { Hourwick } from '@/Hourwick';
import type { Services } from '@/providers/services';

import { DateField, TimeField } from './browser/fields';
import { files } from './browser/files';
import { readLocale } from './browser/locale';
import { notifications, notifier } from './browser/notifications';
import { seedSample } from './sample/seed';

const usesSample = process.env.EXPO_PUBLIC_SAMPLE === '1';

const services: Services = {
  storage: createAsyncStorage(usesSample ? 'hourwick-sample' : 'hourwick'),
  notifier,
  notifications,
  files,
  haptics,
  keepAwake,
  readLocale,
  newId: randomUUID,
  DateField,
  TimeField,
};

// Off by default in a browser, where hidden tabs would stay in the keyboard's reach.
enableScreens();

const launch = () => registerRootComponent(() => <Hourwick services={services} />);
if (usesSample) void seedSample(services).finally(launch);
else launch();
