import { useState } from 'react';
import { Button, TextField } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { MAX_ROUTE_NAME_LENGTH } from '../../routes';

interface RenameFormProps {
  /** Held by the caller, so that closing the sheet does not lose it. */
  draft: string;
  onDraftChange: (draft: string) => void;
  onSave: (name: string) => void;
}

export function RenameForm({ draft, onDraftChange, onSave }: RenameFormProps) {
  const { t } = useTranslation(['library', 'common']);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const name = draft.trim().replace(/\s+/g, ' ');

  function submitName() {
    setHasSubmitted(true);
    if (name !== '') {
      onSave(name);
    }
  }

  return (
    <>
      <TextField
        label={t('rename.label')}
        value={draft}
        onChangeText={onDraftChange}
        error={hasSubmitted && name === '' ? t('rename.blank') : undefined}
        maxLength={MAX_ROUTE_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitName}
      />
      <Button label={t('common:save')} onPress={submitName} />
    </>
  );
}
