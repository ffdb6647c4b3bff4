import { StyleSheet } from 'react-native';
import { shadows, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  screen: { flex: 1 },
  floatingBanner: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    boxShadow: shadows.floating,
  },
});
