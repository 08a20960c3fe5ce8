import { fitness, outdoors, sport } from './active';
import { arts, games, music, screen } from './creative';
import { animals, food, social, style, travel } from './everyday';
import { business, faith, learning, service, technology } from './mind';

/** Each category by its name on screen, in the picker's order. */
export const SHELVES = {
  Sports: sport,
  Fitness: fitness,
  Outdoors: outdoors,
  Music: music,
  Arts: arts,
  'Movies and TV': screen,
  Games: games,
  'Food and drink': food,
  'Friends and home': social,
  Style: style,
  Animals: animals,
  Travel: travel,
  'Books and ideas': learning,
  Technology: technology,
  Business: business,
  Faith: faith,
  Service: service,
};

export type Category = keyof typeof SHELVES;

export const CATEGORIES = Object.keys(SHELVES) as Category[];
