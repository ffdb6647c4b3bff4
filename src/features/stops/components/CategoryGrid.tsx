import { View } from 'react-native';
import type { PlaceCategory } from '../../../api';
import { Icon, Text, Touchable } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { createStyles, radius, spacing, useIsLargeText } from '../../../theme';
import { getCategoryIcon } from './categoryIcons';

const CATEGORIES = [
  'coffee',
  'water',
  'toilets',
  'bench',
  'food',
  'pharmacy',
] as const;

interface CategoryGridProps {
  isDisabled: boolean;
  onSelect: (category: PlaceCategory) => void;
}

export function CategoryGrid({ isDisabled, onSelect }: CategoryGridProps) {
  const { t } = useTranslation('stops');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.grid}>
      {CATEGORIES.map(category => (
        <Touchable
          key={category}
          disabled={isDisabled}
          onPress={() => onSelect(category)}
          style={[styles.tile, isLargeText ? styles.fitted : styles.third]}
        >
          <Icon icon={getCategoryIcon(category)} size={26} color="primary" />
          <Text variant="label">{t(`categories.${category}`)}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minHeight: 78,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  third: { flexBasis: '30%' },
  fitted: { minWidth: '45%' },
}));
