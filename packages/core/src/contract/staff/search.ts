import { z } from 'zod';
import { MANAGERS } from '../../rules/roles';
import { anyText, byId, instant, pageOf, pageQuery, text } from '../fields';
import { route } from '../route';

export const MAX_PHRASE_LENGTH = 80;

const phrase = text(MAX_PHRASE_LENGTH)
  .toLowerCase()
  .regex(/[a-zа-яё\d]/, 'Введите слово')
  .overwrite((typed) => typed.replace(/\s+/g, ' '));

export const synonymInput = z
  .object({ phrase, meaning: phrase })
  .refine((pair) => pair.phrase !== pair.meaning, { path: ['meaning'], error: 'Введите другое слово' });

const synonymSchema = z.object({ id: z.string(), phrase: z.string(), meaning: z.string() });
export type Synonym = z.output<typeof synonymSchema>;

const missedSearchSchema = z.object({ id: z.string(), phrase: z.string(), times: z.int(), lastAt: instant });

export const searchTuningRoutes = {
  listSynonyms: route('GET /staff/synonyms', MANAGERS, 'Search synonyms, by alphabet', {
    query: pageQuery.extend({ q: anyText(200).default('') }),
    response: pageOf(synonymSchema),
  }),
  createSynonym: route('POST /staff/synonyms', MANAGERS, 'Make a search for `phrase` also find `meaning`', {
    body: synonymInput,
    response: synonymSchema,
  }),
  updateSynonym: route('PUT /staff/synonyms/:id', MANAGERS, 'Change a synonym', {
    params: byId,
    body: synonymInput,
    response: synonymSchema,
  }),
  deleteSynonym: route('DELETE /staff/synonyms/:id', MANAGERS, 'Remove a synonym', { params: byId }),
  trySearch: route(
    'GET /staff/search-trial',
    MANAGERS,
    'What a text finds as typed, with no correction and no record',
    {
      query: z.object({ q: anyText(MAX_PHRASE_LENGTH) }),
      response: z.object({ total: z.int(), example: z.string().nullable() }),
    },
  ),
  listMissedSearches: route(
    'GET /staff/missed-searches',
    MANAGERS,
    'Searches that found nothing, the commonest first',
    {
      query: pageQuery,
      response: pageOf(missedSearchSchema),
    },
  ),
  dismissMissedSearch: route('DELETE /staff/missed-searches/:id', MANAGERS, 'Take a search off that list', {
    params: byId,
  }),
};
