import { type Action, type Change, patch, Refusal, refuseProblems } from '../change';
import {
  activeCategories,
  type Category,
  CATEGORY_LIMIT,
  clipText,
  type Data,
  goalSchema,
  HistoryNotLoaded,
  isLoaded,
  NAME_LIMIT,
  nameKey,
  nameSchema,
  problemWith,
} from '../model';

const findByName = (categories: readonly Category[], name: string) =>
  categories.find((category) => nameKey(category.name) === nameKey(name));

/** The active category that a link names. */
export function categoryNamed(data: Data, name: string): Category {
  const category = findByName(data.categories, name);
  if (!category) throw new Refusal(`There is no category called “${clipText(name.trim(), NAME_LIMIT)}”.`);
  return requireActive(data, category.id);
}

export function requireCategory(data: Data, id: string): Category {
  const category = data.categories.find((other) => other.id === id);
  if (!category) throw new Refusal('That category no longer exists.');
  return category;
}

export function requireActive(data: Data, id: string): Category {
  const category = requireCategory(data, id);
  if (category.archived) throw new Refusal(`${category.name} is archived. Restore it in Settings first.`);
  return category;
}

export function categoryProblems(categories: readonly Category[], category: Category) {
  const twin = findByName(
    categories.filter((other) => other.id !== category.id),
    category.name,
  );
  const taken = twin && `${twin.archived ? 'An archived' : 'Another'} category already has this name.`;
  return {
    name: problemWith(nameSchema, category.name) ?? taken,
    goal: category.goal ? problemWith(goalSchema, category.goal) : undefined,
  };
}

/** Whether any entry, any session or the timer uses the category. Null while older history could tell. */
export function isCategoryUsed(data: Data, id: string): boolean | null {
  const uses = (record: { categoryId: string | null } | null) => record?.categoryId === id;
  const timer = data.timerRuntime;
  const used =
    uses(data.running) ||
    (timer.phase !== 'idle' && uses(timer)) ||
    timer.away.some((work) => uses(work.session)) ||
    data.entries.findLoaded(uses) !== undefined ||
    data.sessions.findLoaded(uses) !== undefined;
  return used || (isLoaded(data) ? false : null);
}

function setCategories(change: Change, categories: readonly Category[]): void {
  if (activeCategories(categories).length === 0) throw new Refusal('Keep at least one active category.');
  patch(change, { categories: categories.map((category, sortOrder) => ({ ...category, sortOrder })) });
}

export const saveCategory =
  (category: Category): Action =>
  (change) => {
    const { categories } = change.data;
    refuseProblems(categoryProblems(categories, category));
    const saved = { ...category, name: category.name.trim() };
    const next = categories.map((other) => (other.id === saved.id ? saved : other));
    if (!next.includes(saved)) next.push(saved);
    if (next.length > CATEGORY_LIMIT) throw new Refusal(`You can have up to ${CATEGORY_LIMIT} categories.`);
    setCategories(change, next);
  };

export const setArchived =
  (id: string, archived: boolean): Action =>
  (change) =>
    saveCategory({ ...requireCategory(change.data, id), archived })(change);

export const deleteCategory =
  (id: string): Action =>
  (change) => {
    const { categories, timerRuntime } = change.data;
    const used = isCategoryUsed(change.data, id);
    if (used === null) throw new HistoryNotLoaded(-Infinity);
    if (used) throw new Refusal('This category is in use, so it can only be archived.');
    setCategories(
      change,
      categories.filter((category) => category.id !== id),
    );
    if (timerRuntime.categoryId === id)
      patch(change, { timerRuntime: { ...timerRuntime, categoryId: null } });
  };

/** Swaps an active category with the active one before or after it. */
export const moveCategory =
  (id: string, step: -1 | 1): Action =>
  (change) => {
    const { categories } = change.data;
    const active = activeCategories(categories);
    const moved = requireActive(change.data, id);
    const neighbour = active[active.indexOf(moved) + step];
    if (!neighbour) return;
    setCategories(
      change,
      categories.map((other) => (other === moved ? neighbour : other === neighbour ? moved : other)),
    );
  };
