import PawPrint from 'lucide-react-native/icons/paw-print';
import { StyleSheet, View } from 'react-native';
import type { Route } from '../../../api';
import { Card, Icon, Text } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDistance, type Units } from '../../../lib/format';
import { radius, spacing, useTheme, type ColorName } from '../../../theme';
import { getSurfaceLengthsM, type SurfaceLengthsM } from '../surfaces';

const SURFACE_GROUPS: { name: keyof SurfaceLengthsM; color: ColorName }[] = [
  { name: 'soft', color: 'distance' },
  { name: 'hard', color: 'borderStrong' },
  { name: 'sunlitAsphalt', color: 'exposed' },
];

export function SurfaceCard({ route, units }: { route: Route; units: Units }) {
  const { t } = useTranslation('pets');
  const { colors } = useTheme();
  const lengthsM = getSurfaceLengthsM(route);
  return (
    <Card style={styles.card} testID="pet-surfaces">
      <View style={styles.row}>
        <Icon icon={PawPrint} size={18} />
        <Text role="heading" variant="bodyStrong" style={styles.label}>
          {t('surfaces.title')}
        </Text>
      </View>
      <View aria-hidden style={styles.bar}>
        {SURFACE_GROUPS.filter(({ name }) => lengthsM[name] > 0).map(
          ({ name, color }) => (
            <View
              key={name}
              style={[
                styles.barPart,
                { flexGrow: lengthsM[name], backgroundColor: colors[color] },
              ]}
            />
          ),
        )}
      </View>
      {SURFACE_GROUPS.map(({ name, color }) => (
        <View key={name} accessible style={styles.row}>
          <View style={[styles.dot, { backgroundColor: colors[color] }]} />
          <Text variant="detail" color="textSecondary" style={styles.label}>
            {t(`surfaces.${name}`)}
          </Text>
          <Text variant="label" isTabular>
            {formatDistance(lengthsM[name], units)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  bar: { flexDirection: 'row', gap: spacing.xxs, marginVertical: spacing.xs },
  barPart: { height: 8, minWidth: 8, borderRadius: radius.pill },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
