import { isCategoryUsed } from '../categories';
import {
  activeCategories,
  type Category,
  CATEGORY_LIMIT,
  categorySchema,
  type Data,
  freeName,
  nameKey,
  type Schema,
  seededCategories,
  toInstant,
} from '../model';
import { type Incoming, UnrecognisedFile } from './incoming';

/** Parsing puts the fields in one order, so the texts can be compared. */
export const isSame = <T>(schema: Schema<T>, a: T, b: T): boolean =>
  JSON.stringify(a) === JSON.stringify(b) ||
  JSON.stringify(schema.parse(a)) === JSON.stringify(schema.parse(b));

export const tooManyCategories = () =>
  new UnrecognisedFile(`It would make more than ${CATEGORY_LIMIT} categories.`);

const isUntouchedSeed = (data: Data, category: Category) =>
  seededCategories(toInstant(category.createdAt)).some((seed) => isSame(categorySchema, seed, category)) &&
  isCategoryUsed(data, category.id) === false &&
  data.timerRuntime.categoryId !== category.id;

export function mergeCategories(data: Data, incoming: Incoming) {
  if (incoming.categories.length > CATEGORY_LIMIT) throw tooManyCategories();
  const fromFile = new Map(incoming.categories.map((category) => [category.id, category]));
  const local = data.categories.filter(
    (category) => !(incoming.deletedSeedIds.includes(category.id) && isUntouchedSeed(data, category)),
  );

  const all = local.filter((category) => !fromFile.has(category.id));
  let updated = 0;
  for (const mine of local) {
    const theirs = fromFile.get(mine.id);
    if (!theirs) continue;
    const winner = { ...theirs, name: freeName(theirs.name, all) };
    if (!isSame(categorySchema, mine, winner)) updated++;
    all.push(winner);
  }

  /** From an id that the file may use to the id that it has here. */
  const ids = new Map(all.map(({ id }) => [id, id]));
  const byName = new Map(all.map((category) => [nameKey(category.name), category]));
  const added: Category[] = [];
  for (const category of incoming.categories.filter(({ id }) => !ids.has(id))) {
    const key = nameKey(category.name);
    if (!byName.has(key)) added.push(category);
    byName.set(key, byName.get(key) ?? category);
    ids.set(category.id, byName.get(key)!.id);
  }

  const categories = [...all, ...added].sort((a, b) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1));
  if (categories.length > CATEGORY_LIMIT) throw tooManyCategories();
  if (activeCategories(categories).length === 0)
    throw new UnrecognisedFile('It would leave no active category.');
  return { categories, ids, added, updated };
}
