import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  controls: { gap: spacing.md, paddingTop: spacing.xs },
  row: { paddingTop: spacing.md },
  credit: { marginTop: spacing.lg },
});
