import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useNow, useServices } from '../../../services';
import { VIEWER_REFRESH_INTERVAL_MS } from '../viewer/describeViewer';
import { followShare, INITIAL_VIEWER_STATE } from '../viewer/followShare';
import { ShareViewerView } from './ShareViewerScreen.view';

export function ShareViewerScreen({ shareId }: { shareId: string }) {
  const services = useServices();
  const navigation = useNavigation();
  const nowMs = useNow(VIEWER_REFRESH_INTERVAL_MS);
  const [state, setState] = useState(INITIAL_VIEWER_STATE);
  useEffect(
    () => followShare(services, shareId, setState),
    [services, shareId],
  );
  return (
    <ShareViewerView state={state} nowMs={nowMs} onBack={navigation.goBack} />
  );
}
