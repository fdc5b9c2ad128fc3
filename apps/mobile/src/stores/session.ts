import { storedState } from './stored';

interface Session {
  /** Null for a guest. The tokens themselves are in the secure store. */
  profileId: string | null;
  childId: string | null;
  storeId: string | null;
  recentSearches: string[];
  /** The key of an order whose reply hasn't come, by what was ordered. */
  unansweredOrders: Record<string, string | undefined>;
}

export const useSession = storedState<Session>('session', 'person', {
  profileId: null,
  childId: null,
  storeId: null,
  recentSearches: [],
  unansweredOrders: {},
});

export function useSignedIn(): boolean {
  return useSession((session) => session.profileId !== null);
}

const KEPT_SEARCHES = 8;

export function rememberSearch(text: string): void {
  useSession.setState(({ recentSearches }) => ({
    recentSearches: [...new Set([text, ...recentSearches])].slice(0, KEPT_SEARCHES),
  }));
}

/** What happens once on a phone, whoever is signed in. */
export const useMilestones = storedState('milestones', 'phone', { welcomed: false, askedForRating: false });
