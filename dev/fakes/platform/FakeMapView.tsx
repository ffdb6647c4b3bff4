import { Pressable, View } from 'react-native';
import type { MapViewProps } from '../../../src/platform';

/** Renders only the markers. Tests read its props, and call its handlers with `fireEvent`. */
export function FakeMapView({
  markers = [],
  accessibilityLabel,
  style,
  testID,
}: MapViewProps) {
  return (
    <View
      accessibilityLabel={accessibilityLabel}
      style={style}
      testID={testID ?? 'map'}
    >
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          accessibilityLabel={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}
