import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { requestCode, verifyCode, type SentCode, type SignedIn } from '@/api/modules/auth';
import { keys } from '@/api/keys';
import type { Action } from '@/api/types';
import { forgetPerson } from '@/providers/forget-person';
import { useApi, useServices } from '@/providers/services';
import { askToSignIn, useOverlays } from '@/stores/overlays';
import { useSession } from '@/stores/session';
import { goToTab } from './navigation';

export type { SentCode };

export function useRequestCode(): Action<string, SentCode> {
  return useMutation(requestCode(useApi()));
}

export function useSignIn(): Action<{ phone: string; code: string }, SignedIn> {
  const { connection } = useServices();
  const cache = useQueryClient();
  return useMutation({
    ...verifyCode(useApi()),
    async onSuccess(answer) {
      await connection.signIn(answer);
      cache.setQueryData(keys.me, answer.profile);
      useSession.setState({ profileId: answer.profile.id });
    },
  });
}

export function useSignOut(): () => void {
  const { connection } = useServices();
  const cache = useQueryClient();
  return () => {
    void connection.signOut();
    void forgetPerson(cache);
    goToTab('/');
  };
}

export function openSignIn(resume?: () => void): void {
  useOverlays.setState({ signInRequest: null, afterSignIn: resume ?? null });
  router.push('/sign-in');
}

/** Does it now for someone signed in. A guest is told `why` to sign in, and it is done once she has. */
export function whenSignedIn(why: string, act: () => void): void {
  if (useSession.getState().profileId) act();
  else askToSignIn({ why, resume: act });
}
