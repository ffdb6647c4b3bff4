import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../../../theme';
import { ButtonRow } from './RoundButton';
import { colors, WristText } from './WristText';

/** Centres its content in the circle, and scrolls when large text makes it taller. */
export function WristPage({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      contentContainerStyle={styles.page}
      showsVerticalScrollIndicator={false}
    >
      {children}
    </ScrollView>
  );
}

interface WristDialogProps {
  icon?: LucideIcon;
  iconColor?: ColorName;
  title: string;
  message: string;
  /** Keeps a long text and its buttons on the smallest screen with no scrolling. */
  isCompact?: boolean;
  /** `RoundButton`s. */
  children?: ReactNode;
}

export function WristDialog(props: WristDialogProps) {
  const {
    icon: Glyph,
    iconColor = 'primary',
    title,
    message,
    children,
  } = props;
  const scaleLimit = props.isCompact && { maxFontSizeMultiplier: 1.1 };
  return (
    <WristPage>
      {Glyph && <Glyph size={children ? 22 : 30} color={colors[iconColor]} />}
      <View aria-live="polite" style={styles.text}>
        <WristText
          {...scaleLimit}
          role="heading"
          variant="bodyStrong"
          numberOfLines={3}
          style={styles.title}
        >
          {title}
        </WristText>
        <WristText
          {...scaleLimit}
          variant={props.isCompact ? 'caption' : 'detail'}
          style={!props.isCompact && styles.message}
          color="textSecondary"
        >
          {message}
        </WristText>
      </View>
      {children && <ButtonRow>{children}</ButtonRow>}
    </WristPage>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: '11%',
    paddingVertical: '7%',
  },
  text: { alignSelf: 'stretch', gap: spacing.xxs, marginBottom: spacing.xxs },
  title: { lineHeight: 19 },
  message: { lineHeight: 17 },
});
