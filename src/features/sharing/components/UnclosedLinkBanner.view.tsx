import Radio from 'lucide-react-native/icons/radio';
import { Banner } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatTime } from '../../../lib/format';

interface UnclosedLinkBannerViewProps {
  cause: 'signedOut' | 'otherAccount';
  expiresAtMs: number;
  onSignIn: () => void;
  onDismiss: () => void;
}

export function UnclosedLinkBannerView({
  cause,
  expiresAtMs,
  onSignIn,
  onDismiss,
}: UnclosedLinkBannerViewProps) {
  const { t } = useTranslation('sharing');
  return (
    <Banner
      tone="warning"
      icon={Radio}
      title={t('unclosedLink.title')}
      message={t(`unclosedLink.${cause}`, { time: formatTime(expiresAtMs) })}
      action={
        cause === 'signedOut'
          ? { label: t('unclosedLink.signIn'), onPress: onSignIn }
          : { label: t('unclosedLink.dismiss'), onPress: onDismiss }
      }
    />
  );
}
