import { bathing, feeding, hygiene, room, travel } from './nursery';
import { sport, toys } from './play';
import { books, crafts, school } from './study';
import { clothes, shoes } from './wear';

export const DEPARTMENTS = [
  travel,
  clothes,
  shoes,
  toys,
  feeding,
  hygiene,
  bathing,
  room,
  books,
  crafts,
  sport,
  school,
];
