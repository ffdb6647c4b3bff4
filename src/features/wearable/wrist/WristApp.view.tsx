import Download from 'lucide-react-native/icons/download';
import Route from 'lucide-react-native/icons/route';
import Unlink from 'lucide-react-native/icons/unlink';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import type { Action } from '../protocol/messages';
import { WristDialog } from './components/WristPage';
import {
  Confirmation,
  NoticeScreen,
  ProgressScreen,
  ReturnPrompt,
} from './screens/dialogs';
import { ReadyScreen } from './screens/ReadyScreen';
import { StopList } from './screens/StopList';
import { WalkFace } from './screens/WalkFace';
import type { WristState } from './wristController';

export type WalkPage =
  'figures' | 'stops' | 'endConfirmation' | 'homeConfirmation';

export interface WristAppViewProps extends WristState {
  page: WalkPage;
  onPageChange: (page: WalkPage) => void;
  onAction: (action: Action) => void;
  onDismissNotice: () => void;
}

/** The first screen that applies, in order of priority. */
function CurrentScreen(props: WristAppViewProps) {
  const {
    connection,
    snapshot,
    pendingCommand,
    notice,
    page,
    onPageChange,
    onAction,
  } = props;

  if (connection === 'incompatible') {
    return (
      <WristDialog
        icon={Download}
        {...t('wearable:incompatible', { returnObjects: true })}
      />
    );
  }
  if (connection === 'disconnected') {
    const message = t(
      snapshot?.walk
        ? 'wearable:disconnected.walking'
        : 'wearable:disconnected.idle',
    );
    return (
      <WristDialog
        icon={Unlink}
        iconColor="warning"
        title={t('wearable:disconnected.title')}
        message={message}
      />
    );
  }
  if (connection === 'connecting' || !snapshot) {
    return <ProgressScreen label={t('wearable:connecting')} />;
  }
  if (pendingCommand) {
    return (
      <ProgressScreen
        label={t(`wearable:pending.${pendingCommand.action.type}`)}
      />
    );
  }

  const { walk, nextWalk, units } = snapshot;
  if (walk?.isPromptOpen && notice?.status !== 'failed') {
    return (
      <ReturnPrompt
        onConfirm={() => onAction({ type: 'acceptReturn' })}
        onCancel={() => onAction({ type: 'dismissReturn' })}
      />
    );
  }
  if (notice) {
    return (
      <NoticeScreen
        notice={notice}
        units={units}
        onDismiss={props.onDismissNotice}
      />
    );
  }
  if (!walk) {
    return nextWalk ? (
      <ReadyScreen
        nextWalk={nextWalk}
        units={units}
        onStart={() => onAction({ type: 'start' })}
      />
    ) : (
      <WristDialog
        icon={Route}
        {...t('wearable:noRoute', { returnObjects: true })}
      />
    );
  }

  const showFigures = () => onPageChange('figures');
  switch (page) {
    case 'stops':
      return (
        <StopList
          onChoose={choice =>
            choice === 'home'
              ? onPageChange('homeConfirmation')
              : onAction({ type: 'addStop', choice })
          }
          onBack={showFigures}
        />
      );
    case 'endConfirmation':
      return (
        <Confirmation
          type={page}
          onConfirm={() => onAction({ type: 'end' })}
          onCancel={showFigures}
        />
      );
    case 'homeConfirmation':
      return (
        <Confirmation
          type={page}
          onConfirm={() => onAction({ type: 'addStop', choice: 'home' })}
          onCancel={showFigures}
        />
      );
    case 'figures':
      return (
        <WalkFace
          walk={walk}
          units={units}
          onAddStop={() => onPageChange('stops')}
          onResume={() => onAction({ type: 'resume' })}
          onEnd={() => onPageChange('endConfirmation')}
        />
      );
  }
}

export function WristAppView(props: WristAppViewProps) {
  return (
    <View style={styles.screen}>
      <CurrentScreen {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Pure black turns an OLED pixel off, and merges the screen with the bezel.
  screen: { flex: 1, backgroundColor: '#000000' },
});
