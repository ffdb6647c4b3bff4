import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../../components/ui';
import { useTranslation } from '../../../i18n';

export type BuilderStatus =
  | { kind: 'offline' | 'locationOff' | 'loopNeedsLocation' }
  | { kind: 'outsideCoverage'; regionNames: string[] };

interface BuilderStatusBannerProps {
  status: BuilderStatus;
  onAllowLocation?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function BuilderStatusBanner({
  status,
  onAllowLocation,
  style,
}: BuilderStatusBannerProps) {
  const { t } = useTranslation('routes');
  const regions =
    status.kind === 'outsideCoverage' ? status.regionNames.join(', ') : '';
  const canAllowLocation = status.kind === 'locationOff' && onAllowLocation;
  return (
    <Banner
      icon={status.kind === 'offline' ? WifiOff : MapPinOff}
      title={t(`status.${status.kind}.title`)}
      message={t(`status.${status.kind}.message`, { regions })}
      action={
        canAllowLocation
          ? { label: t('status.allowLocation'), onPress: onAllowLocation }
          : undefined
      }
      style={style}
    />
  );
}
