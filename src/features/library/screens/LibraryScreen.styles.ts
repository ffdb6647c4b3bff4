import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  controls: { gap: spacing.md, paddingTop: spacing.xs },
  emptyLibrary: { alignSelf: 'center', maxWidth: 300 },
  emptySection: { marginTop: spacing.xl },
  row: { paddingTop: spacing.md },
  credit: { marginTop: spacing.lg },
});
