import type { IconName } from '@lukoshko/core';
import type { Colour } from '../pictures/colours';

/** `picture` is read by `drawPicture`. Each colour is a variant, with a picture of its own. */
export type Item = [
  title: string,
  brand: string,
  roubles: number,
  fromMonths: number,
  toMonths: number,
  picture: string,
  description: string,
  ...colours: Colour[],
];

export interface Shelf {
  title: string;
  /** The scale from which each item gets the sizes that suit its ages. */
  sizes?: 'height' | 'foot';
  /** The closing paragraph of each item's description. */
  care?: string;
  items: Item[];
}

export interface Department {
  title: string;
  icon: IconName;
  shelves: Shelf[];
}
