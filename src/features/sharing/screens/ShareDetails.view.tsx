import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link from 'lucide-react-native/icons/link';
import Radio from 'lucide-react-native/icons/radio';
import Share2 from 'lucide-react-native/icons/share-2';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import {
  Banner,
  Button,
  ConfirmDialog,
  Header,
  ListCard,
  ListRow,
  Screen,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatTime } from '../../../lib/format';
import { ShareIllustration } from '../components/ShareIllustration';
import type { ShareStatus } from '../shareStore';

const STATUS_STYLES = {
  waiting: { tone: 'success' },
  live: { tone: 'success', icon: Radio },
  paused: { tone: 'warning', icon: CloudOff },
  signedOut: { tone: 'warning' },
} as const;

export interface ShareDetailsViewProps {
  status: Exclude<ShareStatus, 'off'>;
  url: string;
  watchers: string;
  expiresAtMs: number;
  isConfirmingStop: boolean;
  onConfirmingStopChange: (isConfirming: boolean) => void;
  onSendLink: () => void;
  onSignIn: () => void;
  onStop: () => void;
  onBack: () => void;
}

export function ShareDetailsView({
  status,
  watchers,
  ...props
}: ShareDetailsViewProps) {
  const { t } = useTranslation(['sharing', 'common']);
  return (
    <Screen
      testID="share-details"
      header={<Header title={t('title')} onBack={props.onBack} />}
      footer={<Button label={t('common:done')} onPress={props.onBack} />}
    >
      <ShareIllustration isLive={status === 'live'} />
      <Banner
        {...STATUS_STYLES[status]}
        title={t(`status.${status}`)}
        message={t(`statusMessages.${status}`)}
        action={
          status === 'signedOut'
            ? { label: t('notices.signIn'), onPress: props.onSignIn }
            : undefined
        }
      />
      <Button
        variant="secondary"
        icon={Share2}
        label={t('details.send')}
        onPress={props.onSendLink}
      />
      <Button
        variant="dangerOutlined"
        label={t('details.stop')}
        onPress={() => props.onConfirmingStopChange(true)}
      />
      <ListCard>
        {watchers !== '' && (
          <ListRow
            icon={Users}
            title={t('details.watchers')}
            subtitle={watchers}
          />
        )}
        <ListRow
          icon={Timer}
          title={t('details.ends')}
          subtitle={t('details.endsValue', {
            time: formatTime(props.expiresAtMs),
          })}
        />
        <ListRow icon={Link} title={t('details.link')} subtitle={props.url} />
      </ListCard>
      <ConfirmDialog
        isVisible={props.isConfirmingStop}
        title={t('details.stopTitle')}
        message={t('details.stopMessage')}
        confirmLabel={t('details.stop')}
        cancelLabel={t('details.keep')}
        isDestructive
        onConfirm={props.onStop}
        onCancel={() => props.onConfirmingStopChange(false)}
      />
    </Screen>
  );
}
