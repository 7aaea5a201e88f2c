import { useDeferredValue } from 'react';

const CARDS_ON_A_SCREEN = 5;

/** Gives the cards that are in view at once, and the rest when those have been drawn. */
export const useScreenfulFirst = <Item>(items: Item[] | undefined): Item[] | undefined => {
  const count = useDeferredValue(items?.length ?? 0, 0);
  return items?.slice(0, Math.max(count, CARDS_ON_A_SCREEN));
};
