import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showToast } from '../../../components/ui';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { getSession, useRequestSignIn, useSession } from '../../auth';
import { getActiveWalk } from '../../walk';
import {
  formatWatcherLabels,
  parseAudience,
  validateAudience,
  type AudienceErrors,
} from '../core/audienceForm';
import { useCreateShare } from '../hooks/useCreateShare';
import { sendShareLink, stopSharing } from '../shareActions';
import {
  useHasLinkForOtherRoute,
  useShareState,
  useShareStatus,
} from '../shareStore';
import { ShareDetailsView } from './ShareDetails.view';
import { ShareFormView } from './ShareForm.view';

/** The consent form, or the current link. `plannedPolyline` is the route to share before a walk starts. */
export function ShareWalkScreen({
  plannedPolyline,
}: {
  plannedPolyline?: string;
}) {
  const services = useServices();
  const navigation = useNavigation();
  const requestSignIn = useRequestSignIn();
  const isSignedIn = useSession() !== null;
  const status = useShareStatus();
  const hasLinkForOtherRoute = useHasLinkForOtherRoute(plannedPolyline);
  const share = useShareState(state => state.share);
  const audience = useShareState(state => state.audience);
  const { createLink, isCreating, failure } = useCreateShare(plannedPolyline);
  const [fields, setFields] = useState({
    watchers: formatWatcherLabels(audience),
    displayName: audience.displayName,
  });
  const [errors, setErrors] = useState<AudienceErrors>({});
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);

  function confirmShare() {
    const newAudience = parseAudience(fields);
    const newErrors = validateAudience(newAudience);
    setErrors(newErrors);
    if (plannedPolyline === undefined && !getActiveWalk(services)) {
      // Opened from Settings for a link that has since expired: a new one needs a route.
      navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true });
    } else if (Object.keys(newErrors).length === 0) {
      createLink(newAudience);
    }
  }

  async function confirmStop() {
    setIsConfirmingStop(false);
    navigation.goBack();
    const isRevoked = await stopSharing(services);
    const queuedMessage = getSession(services)
      ? t('sharing:details.stoppedOffline')
      : t('sharing:details.stoppedSignedOut');
    showToast({
      message: isRevoked ? t('sharing:details.stopped') : queuedMessage,
      isLong: !isRevoked,
    });
  }

  return share && status !== 'off' && !hasLinkForOtherRoute ? (
    <ShareDetailsView
      status={status}
      url={share.url}
      watchers={formatWatcherLabels(audience)}
      expiresAtMs={share.expiresAtMs}
      isConfirmingStop={isConfirmingStop}
      onConfirmingStopChange={setIsConfirmingStop}
      onSendLink={() => sendShareLink(services)}
      onSignIn={() => requestSignIn('share')}
      onStop={confirmStop}
      onBack={navigation.goBack}
    />
  ) : (
    <ShareFormView
      fields={fields}
      errors={errors}
      isSignedIn={isSignedIn}
      hasLinkForOtherRoute={hasLinkForOtherRoute}
      isCreating={isCreating}
      failure={failure}
      onFieldsChange={changes => {
        setFields({ ...fields, ...changes });
        setErrors({});
      }}
      onConfirm={confirmShare}
      onBack={navigation.goBack}
    />
  );
}
