import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { ConfirmDialog, showToast } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { updateProfile, useProfile } from '../../profile';
import {
  parseGuardianForm,
  toFormValues,
  type GuardianFormErrors,
  type GuardianFormField,
} from '../guardianProfileForm';
import { GuardianProfileView } from './GuardianProfileScreen.view';

export function GuardianProfileScreen() {
  const services = useServices();
  const navigation = useNavigation();
  const { t } = useTranslation('guardian');
  const storedValues = toFormValues(useProfile());
  const [values, setValues] = useState(storedValues);
  const [errors, setErrors] = useState<GuardianFormErrors>({});
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(!isSaved && !shallow(values, storedValues), ({ data }) =>
    setBlockedAction(data.action),
  );
  // Leaving waits for the render that lifts the guard above.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function handleChange(field: GuardianFormField, text: string) {
    setValues(current => ({ ...current, [field]: text }));
    setErrors(current => ({ ...current, [field]: undefined }));
  }

  async function handleSave() {
    const result = parseGuardianForm(
      values,
      new Date(services.clock.now()).getFullYear(),
    );
    if ('errors' in result) {
      setErrors(result.errors);
    } else if (await updateProfile(services, result.profile)) {
      showToast({ message: t('profile.saved') });
      setIsSaved(true);
    }
  }

  return (
    <>
      <GuardianProfileView
        values={values}
        errors={errors}
        onChange={handleChange}
        onSave={handleSave}
        onBack={navigation.goBack}
      />
      <ConfirmDialog
        isVisible={blockedAction !== null}
        title={t('profile.discardTitle')}
        confirmLabel={t('profile.discard')}
        cancelLabel={t('profile.keepEditing')}
        isDestructive
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    </>
  );
}
