import { useMutation } from '@tanstack/react-query';

import { useApi } from '../../api';
import { useLanguage } from '../../locales';
import { useSession } from '../../session';

/** Mails a sign-in code, and resolves with the time from which another can be requested. */
export function useSendCode() {
  const api = useApi();
  const language = useLanguage();
  return useMutation({
    mutationFn: async (email: string) => {
      const { resendAfterSeconds } = await api.post('/auth/code', { body: { email, language } });
      return { email, resendAtMs: Date.now() + resendAfterSeconds * 1000 };
    },
  });
}

export function useVerifyCode(email: string) {
  const api = useApi();
  const language = useLanguage();
  const { signIn } = useSession();
  return useMutation({
    mutationFn: async (code: string) => {
      const { token, user } = await api.post('/auth/verify', { body: { email, code, language } });
      await signIn(token, user.id);
    },
  });
}
