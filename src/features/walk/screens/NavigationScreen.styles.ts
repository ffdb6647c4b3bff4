import { createStyles, spacing } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  top: { position: 'absolute', top: 0, left: 0, right: 0, flexGrow: 0 },
  topContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  hidden: { display: 'none' },
  mapButtons: { position: 'absolute', right: spacing.md, gap: spacing.sm },
  mapButtonRow: { flexDirection: 'row' },
}));
