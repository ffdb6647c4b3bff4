import ArrowRight from 'lucide-react-native/icons/arrow-right';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  ConfirmDialog,
  IconButton,
  ListRow,
  TextField,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import type { Phase } from '../addStopStore';
import {
  MAX_REQUEST_LENGTH,
  type StopRequest,
} from '../request/parseStopRequest';
import { CategoryGrid } from './CategoryGrid';
import { FailureBanner } from './FailureBanner';
import { VoiceCard } from './VoiceCard';

export interface RequestFormProps {
  phase: Exclude<Phase, { type: 'added' }>;
  isOnline: boolean;
  onListen: () => void;
  onCancel: () => void;
  onSubmitText: (text: string) => void;
  onSubmitRequest: (request: StopRequest) => void;
  onOpenSettings: () => void;
}

export function RequestForm(props: RequestFormProps) {
  const { phase, isOnline, onSubmitRequest } = props;
  const { t } = useTranslation('stops');
  const [text, setText] = useState('');
  const [isConfirmingHome, setIsConfirmingHome] = useState(false);
  const isSearching = phase.type === 'searching';
  const failure = phase.type === 'idle' ? phase.failure : undefined;

  function submitText() {
    Keyboard.dismiss();
    props.onSubmitText(text);
  }

  return (
    <>
      <VoiceCard
        phase={phase}
        isOnline={isOnline}
        onListen={props.onListen}
        onCancel={props.onCancel}
      />
      {(failure || !isOnline) && (
        <FailureBanner
          failure={failure ?? { type: 'offline' }}
          onOpenSettings={props.onOpenSettings}
        />
      )}
      <TextField
        label={t('field.label')}
        isLabelHidden
        placeholder={t('field.label')}
        icon={Search}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        maxLength={MAX_REQUEST_LENGTH}
        enterKeyHint="search"
        autoCorrect={false}
        trailing={
          text.trim() !== '' && (
            <IconButton
              icon={ArrowRight}
              label={t('field.submit')}
              color="primary"
              onPress={submitText}
            />
          )
        }
      />
      <CategoryGrid
        isDisabled={!isOnline || isSearching}
        onSelect={category => onSubmitRequest({ type: 'category', category })}
      />
      <ListRow
        icon={House}
        iconTone="primary"
        title={t('home.title')}
        subtitle={t('home.subtitle')}
        disabled={isSearching}
        onPress={() => setIsConfirmingHome(true)}
      />
      {/* Heading back cannot be undone, and a tap, unlike a sentence, can be an accident. */}
      <ConfirmDialog
        isVisible={isConfirmingHome}
        title={t('home.confirmTitle')}
        message={t('home.confirmMessage')}
        confirmLabel={t('home.confirm')}
        cancelLabel={t('home.cancel')}
        onCancel={() => setIsConfirmingHome(false)}
        onConfirm={() => {
          setIsConfirmingHome(false);
          onSubmitRequest({ type: 'home' });
        }}
      />
    </>
  );
}
