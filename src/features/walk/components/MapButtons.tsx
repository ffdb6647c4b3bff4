import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { IconButton } from '../../../components/ui';
import { useTranslation } from '../../../i18n';

interface MapButtonsProps {
  isVoiceOn: boolean;
  isFollowing: boolean;
  onToggleVoice: () => void;
  onRecentre: () => void;
}

export function MapButtons({
  isVoiceOn,
  isFollowing,
  onToggleVoice,
  onRecentre,
}: MapButtonsProps) {
  const { t } = useTranslation('walk');
  return (
    <>
      <IconButton
        variant="floating"
        icon={isVoiceOn ? Volume2 : VolumeOff}
        color={isVoiceOn ? 'text' : 'danger'}
        label={t(isVoiceOn ? 'actions.mute' : 'actions.unmute')}
        onPress={onToggleVoice}
      />
      <IconButton
        variant="floating"
        icon={isFollowing ? LocateFixed : Locate}
        color={isFollowing ? 'primary' : 'text'}
        label={t('actions.recentre')}
        onPress={onRecentre}
      />
    </>
  );
}
