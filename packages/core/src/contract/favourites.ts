import { z } from 'zod';
import { SHOPPERS } from '../rules/roles';
import { byId, pageOf, pageQuery } from './fields';
import { tileSchema } from './listing';
import { route } from './route';

export const favouriteRoutes = {
  listFavourites: route('GET /favourites', SHOPPERS, 'My favourites that are on sale, newest first', {
    query: pageQuery,
    response: pageOf(tileSchema),
  }),
  listFavouriteIds: route('GET /favourites/ids', SHOPPERS, 'The product ids of all my favourites, in one page', {
    response: pageOf(z.string()),
  }),
  addFavourite: route('PUT /favourites/:id', SHOPPERS, 'Make a product a favourite', { params: byId }),
  removeFavourite: route('DELETE /favourites/:id', SHOPPERS, 'Take a product out of my favourites', { params: byId }),
};
