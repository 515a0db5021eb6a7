import * as z from 'zod/mini';

import {
  activeCategories,
  appSettingsSchema,
  categorySchema,
  HEAD_PAGE,
  timerRuntimeSchema,
  timerSettingsSchema,
} from '../model';

/** Android cannot read a value past 1 or 2 MB, and every tap rewrites the newest page. */
export const VALUE_LIMIT = 256 * 1024;

export const COLLECTIONS = ['entries', 'sessions'] as const;
export type Collection = (typeof COLLECTIONS)[number];

/** Keys that hold one part of `Data` each, under the same name. */
export const DOCUMENTS = {
  appSettings: appSettingsSchema,
  categories: z.array(categorySchema).check(z.refine((list) => activeCategories(list).length > 0)),
  timerSettings: timerSettingsSchema,
  timerRuntime: timerRuntimeSchema,
};

export const OVERFLOW_KEY = 'overflow';

/** A collection's overflow pages, oldest first. `until` is the first sort key of the page after. */
const overflowPages = z.array(z.object({ page: z.int().check(z.gte(1)), until: z.string() }));
export const overflowSchema = z.object({ entries: overflowPages, sessions: overflowPages });
export type OverflowPages = z.output<typeof overflowPages>;

export const pageKey = (collection: Collection, page: number): string =>
  page === HEAD_PAGE ? collection : `${collection}.${page}`;

export const overflowNumber = (key: string): number =>
  Number(/^(?:entries|sessions)\.(\d+)$/.exec(key)?.[1] ?? HEAD_PAGE);
