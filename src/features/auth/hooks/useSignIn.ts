import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { showToast } from '../../../components/ui';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { loginWithPasskey } from '../account';
import { getAuthFailure, type AuthFailure } from '../authFailure';
import { getSession, setSession } from '../sessionStore';

export const CODE_LENGTH = 6;

export type SignInStep = 'email' | 'code' | 'link';

type Attempt =
  | { method: 'mail'; email: string }
  | { method: 'code'; email: string; code: string }
  | { method: 'link'; token: string }
  | { method: 'passkey' };

export type SignInMethod = Attempt['method'];

const INVALID_INPUT_FAILURES: Record<SignInMethod, AuthFailure> = {
  mail: 'emailInvalid',
  code: 'codeInvalid',
  link: 'linkExpired',
  passkey: 'passkeyFailed',
};

/** The state and actions of the sign-in screen. `token` comes from a mailed link. Success sets the session. */
export function useSignIn(token: string | undefined) {
  const services = useServices();
  const { accounts } = services;
  const [step, setStep] = useState<SignInStep>(token ? 'link' : 'email');
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<AuthFailure | null>(null);

  async function runAttempt(attempt: Attempt): Promise<void> {
    switch (attempt.method) {
      case 'mail':
        await accounts.sendMagicLink(attempt.email);
        if (step === 'code') {
          showToast({ message: t('auth:code.resent') });
        }
        setCode('');
        return setStep('code');
      case 'code':
        return setSession(
          services,
          await accounts.verifyCode(attempt.email, attempt.code),
        );
      case 'link':
        return setSession(services, await accounts.verifyToken(attempt.token));
      case 'passkey':
        return setSession(services, await loginWithPasskey(services));
    }
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: runAttempt,
    onMutate: () => setFailure(null),
    onError: (error, { method }) =>
      setFailure(getAuthFailure(error, INVALID_INPUT_FAILURES[method])),
  });

  useEffect(() => {
    // A link never replaces a session: it could be another person's, sent to capture this user's shares.
    if (token && !getSession(services)) {
      setStep('link');
      mutate({ method: 'link', token });
    }
  }, [token, services, mutate]);

  function startAttempt(attempt: Attempt) {
    if (!isPending) {
      mutate(attempt);
    }
  }

  const trimmedEmail = email.trim();
  return {
    step,
    email,
    code,
    failure,
    pendingMethod: isPending ? variables.method : null,
    canUsePasskey: services.passkeys.isSupported(),
    onEmailChange(text: string) {
      setEmail(text);
      setFailure(null);
    },
    onCodeChange(text: string) {
      const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
      setCode(digits);
      setFailure(null);
      if (digits.length === CODE_LENGTH && digits !== code) {
        startAttempt({ method: 'code', email: trimmedEmail, code: digits });
      }
    },
    onSendMail: () =>
      trimmedEmail.includes('@')
        ? startAttempt({ method: 'mail', email: trimmedEmail })
        : setFailure('emailInvalid'),
    onSubmitCode: () =>
      code.length === CODE_LENGTH
        ? startAttempt({ method: 'code', email: trimmedEmail, code })
        : setFailure('codeIncomplete'),
    onUsePasskey: () => startAttempt({ method: 'passkey' }),
    onRetryLink() {
      if (token) {
        startAttempt({ method: 'link', token });
      }
    },
    onRestart() {
      setFailure(null);
      setStep('email');
    },
  };
}

export type SignInForm = ReturnType<typeof useSignIn>;
