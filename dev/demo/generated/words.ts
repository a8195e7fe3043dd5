import { present } from '@/domain/collections';
import { starterContent } from '@/domain/starter/content/starterContent';
import type { StarterItem } from '@/domain/starter/starter';

export const threats = Object.values(starterContent.threats);
export const vulnerabilities = Object.values(starterContent.vulnerabilities);
export const measures = Object.values(starterContent.measures);
export const templates = Object.values(starterContent.assetTemplates);

export const sentences = present(
  [...threats, ...vulnerabilities, ...measures].map((item) => item.description?.[0]),
);

export const divisions = ['Power', 'Gas', 'Water', 'Heat', 'Fibre', 'Metering', 'Trading', 'Transport'];
export const districts = ['North', 'East', 'South', 'West', 'Harbour', 'Old Town', 'Airport'];

const places = districts.flatMap((district) => divisions.map((division) => `${division} ${district}`));

export const nth = <Item>(items: readonly Item[], index: number): Item => items[index % items.length] as Item;

export const placeOf = (index: number): string => nth(places, index);

/** Goes through the items once for each place, such as "File server, Water North". */
export const nthTitle = (items: readonly StarterItem[], index: number): string =>
  `${nth(items, index).title[0]}, ${placeOf(Math.floor(index / items.length))}`;
