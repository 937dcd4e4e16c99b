import { useSession } from '../session/store';

export const FIRST_SCREEN = { signedOut: '/sign-in', onboarding: '/onboarding', listening: '/' } as const;

export function useStage(): keyof typeof FIRST_SCREEN {
  return useSession(({ account }) => {
    if (!account) return 'signedOut';
    return account.onboarded ? 'listening' : 'onboarding';
  });
}
