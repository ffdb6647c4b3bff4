import { Header } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { LinkStep } from '../components/LinkStep';
import type { SignInForm } from '../hooks/useSignIn';
import type { SignInPurpose } from '../signInRequest';

const STEP_COMPONENTS = { email: EmailStep, code: CodeStep, link: LinkStep };

export interface SignInViewProps extends SignInForm {
  purpose: SignInPurpose;
  onBack: () => void;
}

export function SignInView({ onBack, ...props }: SignInViewProps) {
  const { t } = useTranslation('auth');
  const Step = STEP_COMPONENTS[props.step];
  return (
    <Step {...props} header={<Header title={t('title')} onBack={onBack} />} />
  );
}
