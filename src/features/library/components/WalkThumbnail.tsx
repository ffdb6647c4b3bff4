import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBaseTiles } from '../../../api';
import { StaticMap } from '../../../components/StaticMap';
import { decodePolyline } from '../../../lib/geo';
import { useServices } from '../../../services';
import { mapColors, radius } from '../../../theme';

interface WalkThumbnailProps {
  polyline: string;
  size: number;
}

/** A walk's index entry has no exposure, so its line is in ink and claims neither shade nor sun. */
export const WalkThumbnail = memo(function WalkThumbnailImage({
  polyline,
  size,
}: WalkThumbnailProps) {
  const { serverUrl } = useServices();
  const points = decodePolyline(polyline);
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <StaticMap
        tiles={getBaseTiles(serverUrl)}
        polylines={[
          { id: 'casing', points, color: mapColors.casing, width: 5 },
          { id: 'track', points, color: mapColors.ink, width: 2.5 },
        ]}
        width={size}
        height={size}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.banner,
    backgroundColor: mapColors.land,
  },
});
