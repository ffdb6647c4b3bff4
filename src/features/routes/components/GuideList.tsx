import { memo } from 'react';
import { View } from 'react-native';
import { ManeuverIcon } from '../../../components/ManeuverIcon';
import { ListRow, SectionHeader } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import type { Units } from '../../../lib/format';
import type { Span } from '../../../lib/guide';
import { createStyles, radius, useTheme } from '../../../theme';
import { buildGuideSteps } from '../guideSteps';
import type { PlannedRoute } from '../plannedRoute';

interface GuideListProps {
  planned: PlannedRoute;
  units: Units;
  onFocus: (span: Span) => void;
}

/** Memoised, because a long route has hundreds of rows and scrubbing the chart renders their parent. */
export const GuideList = memo(function GuideRows({ planned, units, onFocus }: GuideListProps) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View>
      <SectionHeader title={t('guide.title')} />
      {buildGuideSteps(planned, units).map(({ maneuver, title, detail, exposure }, index) => (
        <ListRow
          key={index}
          testID="guide-step"
          title={title}
          subtitle={detail}
          leading={
            <View style={styles.disc}>
              <ManeuverIcon maneuver={maneuver} size={20} />
            </View>
          }
          trailing={exposure && <View style={[styles.exposure, { backgroundColor: colors[exposure] }]} />}
          onPress={() => onFocus(maneuver)}
        />
      ))}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  disc: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, backgroundColor: colors.fill },
  exposure: { width: 6, height: 32, borderRadius: radius.pill },
}));
