import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { SignInScreen } from '../../features/auth';
import { ShareViewerScreen, ShareWalkScreen } from '../../features/sharing';
import type { RootStackParamList } from '../types';

type RouteProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export function SignInRoute({ route }: RouteProps<'SignIn'>) {
  return <SignInScreen token={route.params?.token} />;
}

export function ShareWalkRoute({ route }: RouteProps<'ShareWalk'>) {
  return <ShareWalkScreen plannedPolyline={route.params.plannedPolyline} />;
}

export function ShareViewerRoute({ route }: RouteProps<'ShareViewer'>) {
  // A second link reuses this route, and must not show the first walk meanwhile.
  return (
    <ShareViewerScreen
      key={route.params.shareId}
      shareId={route.params.shareId}
    />
  );
}
