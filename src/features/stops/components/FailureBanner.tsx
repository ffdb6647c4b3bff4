import type { LucideIcon } from 'lucide-react-native';
import Ear from 'lucide-react-native/icons/ear';
import MicOff from 'lucide-react-native/icons/mic-off';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Banner } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { describeFailure, type Failure } from '../stopText';

const ICONS: Partial<Record<Failure['type'], LucideIcon>> = {
  offline: WifiOff,
  nothing_nearby: SearchX,
  not_found: SearchX,
  not_understood: Ear,
  no_speech: Ear,
  microphone_denied: MicOff,
  speech_unavailable: MicOff,
};

interface FailureBannerProps {
  failure: Failure;
  onOpenSettings?: () => void;
}

export function FailureBanner({ failure, onOpenSettings }: FailureBannerProps) {
  const { t } = useTranslation();
  const action =
    failure.type === 'microphone_denied' && onOpenSettings
      ? { label: t('openSettings'), onPress: onOpenSettings }
      : undefined;
  return (
    <Banner
      tone="warning"
      icon={ICONS[failure.type]}
      action={action}
      {...describeFailure(failure)}
    />
  );
}
