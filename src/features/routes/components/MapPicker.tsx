import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { Button, IconDisc, Skeleton, Text } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import type { MapPadding } from '../../../platform';
import { mapColors, spacing } from '../../../theme';
import type { EndpointField } from '../builderStore';

const PIN_WIDTH = 36;
const PIN_HEIGHT = 50;
/** Distance from the top of the drawing to the tip of the pin. */
const PIN_TIP_Y = 46;

export interface MapPick {
  field: EndpointField;
  /** The address under the pin. Null while it is being looked up. */
  name: string | null;
}

/** A pin whose tip marks the centre of the map's padded area. */
export function CenterPin({ padding }: { padding: MapPadding }) {
  return (
    <View aria-hidden style={[styles.pinArea, padding]}>
      <View style={styles.pin}>
        <Svg width={PIN_WIDTH} height={PIN_HEIGHT}>
          <Ellipse
            cx={18}
            cy={PIN_TIP_Y}
            rx={7}
            ry={3}
            fill={mapColors.ink}
            opacity={0.25}
          />
          <Path
            d="M18 46C13 38 2 29 2 18a16 16 0 0 1 32 0c0 11-11 20-16 28Z"
            fill={mapColors.ink}
            stroke={mapColors.casing}
            strokeWidth={2}
          />
          <Circle cx={18} cy={18} r={5.5} fill={mapColors.casing} />
        </Svg>
      </View>
    </View>
  );
}

export function PickSummary({ field, name }: MapPick) {
  const { t } = useTranslation(['routes', 'common']);
  return (
    <View style={styles.row}>
      <IconDisc icon={MapPin} tone="primary" size={44} />
      <View aria-live="polite" style={styles.fill}>
        <Text role="heading" variant="detail" color="textSecondary">
          {t(`pick.titles.${field}`)}
        </Text>
        {name === null ? (
          <Skeleton width="60%" height={18} style={styles.skeleton} />
        ) : (
          <Text variant="heading">{name}</Text>
        )}
      </View>
    </View>
  );
}

export function PickActions({
  onConfirm,
  onCancel,
}: {
  onConfirm: () => void;
  onCancel: () => void;
}) {
  const { t } = useTranslation(['routes', 'common']);
  return (
    <View style={styles.actions}>
      <Button
        variant="neutral"
        label={t('common:cancel')}
        onPress={onCancel}
        style={styles.cancel}
      />
      <Button
        label={t('pick.confirm')}
        onPress={onConfirm}
        style={styles.confirm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pinArea: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pin: { transform: [{ translateY: PIN_HEIGHT / 2 - PIN_TIP_Y }] },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  skeleton: { marginVertical: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cancel: { flexGrow: 1 },
  confirm: { flexGrow: 3 },
});
