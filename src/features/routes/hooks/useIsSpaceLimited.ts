import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from '../../../theme';

/** Below this window height, a sheet's usual content leaves too little of the map. */
const MIN_FULL_LAYOUT_HEIGHT = 760;

/** True when a collapsed sheet may not show all of its content: on a short screen, or under large text. */
export function useIsSpaceLimited(): boolean {
  const { height } = useWindowDimensions();
  return useIsLargeText() || height < MIN_FULL_LAYOUT_HEIGHT;
}
