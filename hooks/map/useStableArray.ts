import { useShallow } from 'zustand/react/shallow';

/** Returns the previous array for as long as `items` has the same elements. */
export function useStableArray<Item>(items: Item[]): Item[] {
  return useShallow((value: Item[]) => value)(items);
}
