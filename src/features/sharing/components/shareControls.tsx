import { useNavigation } from '@react-navigation/native';
import { useHasLinkForOtherRoute, useShareStatus } from '../shareStore';
import {
  OpenShareRowView,
  ShareButtonView,
  ShareChipView,
  type ShareControlProps,
} from './shareControls.view';

function useShareControl(plannedPolyline?: string): ShareControlProps {
  const navigation = useNavigation();
  const status = useShareStatus();
  const hasLinkForOtherRoute = useHasLinkForOtherRoute(plannedPolyline);
  return {
    status: hasLinkForOtherRoute ? 'off' : status,
    onPress: () => navigation.navigate('ShareWalk', { plannedPolyline }),
  };
}

/** Beside Start in Route Preview. */
export function ShareButton({ polyline }: { polyline: string }) {
  return <ShareButtonView {...useShareControl(polyline)} />;
}

/** The live indicator in Navigation, which also starts a share. */
export function ShareChip() {
  return <ShareChipView {...useShareControl()} />;
}

/** Shown while a link is open, so that one made for a walk that never started can be stopped. */
export function OpenShareRow() {
  return <OpenShareRowView {...useShareControl()} />;
}
