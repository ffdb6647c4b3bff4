import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { ListRow, SectionHeader } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import type { Units } from '../../../lib/format';
import type { Span } from '../../../lib/guide';
import { describeFlaggedPart, type FlaggedPart } from '../flaggedParts';
import type { PlannedRoute } from '../plannedRoute';

export const FLAG_ICONS = {
  uphill: TrendingUp,
  downhill: TrendingDown,
  steps: TriangleAlert,
};

interface FlaggedPartListProps {
  planned: PlannedRoute;
  flaggedParts: readonly FlaggedPart[];
  units: Units;
  onFocus: (span: Span) => void;
}

export function FlaggedPartList({
  planned,
  flaggedParts,
  units,
  onFocus,
}: FlaggedPartListProps) {
  const { t } = useTranslation('routes');
  return (
    flaggedParts.length > 0 && (
      <View>
        <SectionHeader title={t('flags.section')} />
        {flaggedParts.map(part => {
          const { title, message } = describeFlaggedPart(part, planned, units);
          return (
            <ListRow
              key={part.startM}
              testID="flagged-part"
              icon={FLAG_ICONS[part.kind]}
              iconTone="danger"
              title={title}
              subtitle={message}
              trailing={null}
              onPress={() => onFocus(part)}
            />
          );
        })}
      </View>
    )
  );
}
