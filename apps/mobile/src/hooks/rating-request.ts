import * as StoreReview from 'expo-store-review';
import { useEffect } from 'react';
import { useMilestones } from '@/stores/session';

async function askOnce(): Promise<void> {
  if (!(await StoreReview.isAvailableAsync()) || useMilestones.getState().askedForRating) return;
  useMilestones.setState({ askedForRating: true });
  await StoreReview.requestReview();
}

/** Asks for an app store rating the first time that the moment is right. */
export function useRatingRequest(rightMoment: boolean): void {
  useEffect(() => {
    // A phone with no store app refuses, and that is no concern of the user's.
    if (rightMoment) askOnce().catch(() => undefined);
  }, [rightMoment]);
}
