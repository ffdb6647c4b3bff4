import CloudOff from 'lucide-react-native/icons/cloud-off';
import Radio from 'lucide-react-native/icons/radio';
import Share2 from 'lucide-react-native/icons/share-2';
import { IconButton, ListCard, ListRow, Pill } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import type { ShareStatus } from '../shareStore';

export interface ShareControlProps {
  status: ShareStatus;
  onPress: () => void;
}

const CHIP_STYLES = {
  off: { icon: Share2 },
  waiting: { icon: Share2 },
  live: { dotColor: 'heart' },
  paused: { icon: CloudOff, tone: 'warning' },
  signedOut: { icon: CloudOff, tone: 'warning' },
} as const;

export function ShareChipView({ status, onPress }: ShareControlProps) {
  const { t } = useTranslation('sharing');
  return (
    <Pill
      isFloating
      {...CHIP_STYLES[status]}
      label={t(`status.${status}`)}
      accessibilityHint={t('details.hint')}
      onPress={onPress}
    />
  );
}

export function ShareButtonView({ status, onPress }: ShareControlProps) {
  const { t } = useTranslation('sharing');
  return status === 'off' ? (
    <IconButton
      variant="square"
      icon={Share2}
      label={t('title')}
      onPress={onPress}
    />
  ) : (
    <IconButton
      variant="square"
      icon={Radio}
      color="heart"
      label={t(`status.${status}`)}
      accessibilityHint={t('details.hint')}
      onPress={onPress}
    />
  );
}

export function OpenShareRowView({ status, onPress }: ShareControlProps) {
  const { t } = useTranslation('sharing');
  return status === 'off' ? null : (
    <ListCard>
      <ListRow
        icon={Radio}
        iconTone="success"
        title={t(`status.${status}`)}
        subtitle={t(`statusMessages.${status}`)}
        onPress={onPress}
      />
    </ListCard>
  );
}
