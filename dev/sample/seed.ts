import { Calendar } from '@hourwick/core/calendar';
import { hasEntries } from '@hourwick/core/entries';
import type { Ports } from '@hourwick/core/ports';
import { Database } from '@hourwick/core/storage';

import { threeMonths } from './three-months';

/** Fills a store that has no entries. Erase all data and reload to bring the sample up to today. */
export async function seedSample({ storage, readLocale }: Ports): Promise<void> {
  const database = await Database.open(storage, Date.now());
  if (hasEntries(database.data)) return;
  await database.update(() => ({ data: threeMonths(new Calendar(readLocale().zone), Date.now()) }));
}
