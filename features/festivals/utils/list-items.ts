import type { FestivalGroup, ListedFestival } from '@/core/catalog/festivals';

export type FestivalListItem =
  | Readonly<{ type: 'heading'; id: FestivalGroup }>
  | Readonly<{ type: 'festival'; id: string; festival: ListedFestival }>;

/** Inserts a heading before the first festival of each group. */
export function buildListItems(festivals: readonly ListedFestival[]): FestivalListItem[] {
  return festivals.flatMap((festival, index): FestivalListItem[] => {
    const { id, group } = festival;
    const row = { type: 'festival', id, festival } as const;
    const startsGroup = group !== null && group !== festivals[index - 1]?.group;
    return startsGroup ? [{ type: 'heading', id: group }, row] : [row];
  });
}
