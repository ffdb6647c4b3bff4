import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getManeuverIcon } from '../../../components/maneuverIcon';
import { ListRow, SectionHeader } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import type { Units } from '../../../lib/format';
import type { Span } from '../../../lib/guide';
import { radius, useTheme } from '../../../theme';
import { buildGuideSteps } from '../guideSteps';
import type { PlannedRoute } from '../plannedRoute';

interface GuideListProps {
  planned: PlannedRoute;
  units: Units;
  onFocus: (span: Span) => void;
}

/** Memoised, because a long route has hundreds of rows and scrubbing the chart renders their parent. */
export const GuideList = memo(function GuideRows({
  planned,
  units,
  onFocus,
}: GuideListProps) {
  const { t } = useTranslation('routes');
  const { colors } = useTheme();
  return (
    <View>
      <SectionHeader title={t('guide.title')} />
      {buildGuideSteps(planned, units).map(
        ({ maneuver, title, detail, exposure }, index) => (
          <ListRow
            key={index}
            testID="guide-step"
            title={title}
            subtitle={detail}
            icon={getManeuverIcon(maneuver)}
            trailing={
              exposure && (
                <View
                  style={[
                    styles.exposure,
                    { backgroundColor: colors[exposure] },
                  ]}
                />
              )
            }
            onPress={() => onFocus(maneuver)}
          />
        ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  exposure: { width: 6, height: 32, borderRadius: radius.pill },
});
