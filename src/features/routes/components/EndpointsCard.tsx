import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import {
  Card,
  Divider,
  Icon,
  IconButton,
  Text,
  Touchable,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { createStyles, radius, spacing, useIsLargeText } from '../../../theme';
import type { Endpoint, EndpointField } from '../builderStore';

const ICON_SIZE = 20;

interface EndpointRowProps {
  field: EndpointField;
  label: string;
  endpoint: Endpoint | null;
  onPress: (field: EndpointField) => void;
}

export function EndpointRow({
  field,
  label,
  endpoint,
  onPress,
}: EndpointRowProps) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const name =
    endpoint?.kind === 'currentLocation'
      ? t('builder.myLocation')
      : endpoint?.name;
  const value = name ?? t(`builder.placeholders.${field}`);
  return (
    <Touchable
      aria-label={t('builder.endpoint', { field: label, value })}
      onPress={() => onPress(field)}
      style={styles.row}
    >
      {field === 'start' ? (
        <View style={styles.startDot} />
      ) : (
        <Icon icon={MapPin} size={ICON_SIZE} />
      )}
      <View style={styles.fill}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text
          variant={name ? 'bodyStrong' : 'body'}
          color={name ? 'text' : 'textSecondary'}
          numberOfLines={isLargeText ? undefined : 2}
        >
          {value}
        </Text>
      </View>
    </Touchable>
  );
}

interface EndpointsCardProps {
  start: Endpoint | null;
  end: Endpoint | null;
  onEdit: (field: EndpointField) => void;
  onSwap: () => void;
}

export function EndpointsCard({
  start,
  end,
  onEdit,
  onSwap,
}: EndpointsCardProps) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.fill}>
        <EndpointRow
          field="start"
          label={t('builder.start')}
          endpoint={start}
          onPress={onEdit}
        />
        <Divider style={styles.divider} />
        <EndpointRow
          field="end"
          label={t('builder.end')}
          endpoint={end}
          onPress={onEdit}
        />
      </View>
      <IconButton
        icon={ArrowUpDown}
        label={t('builder.swap')}
        color="textSecondary"
        onPress={onSwap}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  fill: { flex: 1 },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  startDot: {
    width: 16,
    height: 16,
    marginHorizontal: 2,
    borderRadius: radius.pill,
    borderWidth: 4.5,
    borderColor: colors.shaded,
  },
  divider: { marginLeft: spacing.lg + ICON_SIZE + spacing.md },
}));
