import type { ReactNode } from 'react';
import type { SignInForm } from '../hooks/useSignIn';
import type { SignInPurpose } from '../signInRequest';

export interface StepProps extends SignInForm {
  purpose: SignInPurpose;
  header: ReactNode;
}
