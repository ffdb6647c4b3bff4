import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { spacing, TOUCH_TARGET, useIsLargeText } from '../../theme';
import { Button, type Action } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** A line above the title, such as the date. */
  eyebrow?: string;
  subtitle?: string;
  /** Adds a back button and uses the compact title. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function BackButton({
  onPress,
  isFloating,
}: {
  onPress: () => void;
  isFloating?: boolean;
}) {
  const { t } = useTranslation('ui');
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('back')}
      variant={isFloating ? 'floating' : 'outlined'}
      onPress={onPress}
    />
  );
}

export function Header({
  title,
  eyebrow,
  subtitle,
  onBack,
  trailing,
}: HeaderProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.header}>
      {onBack && <BackButton onPress={onBack} />}
      <View style={styles.titles}>
        {eyebrow !== undefined && (
          <Text variant="detail" color="textSecondary">
            {eyebrow}
          </Text>
        )}
        <Text
          role="heading"
          variant={onBack || isLargeText ? 'heading' : 'largeTitle'}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {isLargeText && trailing && (
          <View style={styles.stackedTrailing}>{trailing}</View>
        )}
      </View>
      {!isLargeText && trailing}
    </View>
  );
}

export function SectionHeader({
  title,
  action,
}: {
  title: string;
  action?: Action;
}) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="bodyStrong" style={styles.titles}>
        {title}
      </Text>
      {action && (
        <Button
          variant="plain"
          size="small"
          {...action}
          style={styles.sectionAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titles: { flex: 1 },
  stackedTrailing: { flexDirection: 'row', marginTop: spacing.sm },
  section: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  sectionAction: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
