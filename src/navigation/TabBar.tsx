import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import Bookmark from 'lucide-react-native/icons/bookmark';
import House from 'lucide-react-native/icons/house';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '../components/ui';
import { useTranslation } from '../i18n';
import { createStyles, radius, spacing } from '../theme';
import type { TabName } from './types';

const TAB_ICONS: Record<TabName, LucideIcon> = {
  Home: House,
  Plan: Route,
  Library: Bookmark,
  Progress: Award,
  Settings,
};

export const TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];

/** Five labels fit in 320 dp up to this scale. Both platforms' own tab bars limit theirs too. */
const MAX_LABEL_FONT_SCALE = 1.2;

interface TabBarProps {
  selectedTab: TabName;
  onSelect: (tab: TabName) => void;
}

export function TabBar({ selectedTab, onSelect }: TabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(bottom - spacing.sm, spacing.xs) },
      ]}
    >
      {TAB_NAMES.map(tab => {
        const isSelected = tab === selectedTab;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(`tabs.${tab}`)}
            onPress={() => onSelect(tab)}
            style={styles.tab}
          >
            <View
              style={[styles.indicator, isSelected && styles.selectedIndicator]}
            >
              <Icon icon={TAB_ICONS[tab]} size={22} color={color} />
            </View>
            <Text
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {t(`tabs.${tab}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: 6,
    paddingBottom: spacing.xs,
  },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
}));
