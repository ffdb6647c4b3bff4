import Footprints from 'lucide-react-native/icons/footprints';
import { Fragment, useState } from 'react';
import {
  Banner,
  Card,
  Header,
  Screen,
  SectionHeader,
  Stat,
  StatRow,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { getLongDistanceParts, type Units } from '../../../lib/format';
import type { DayActivity } from '../activity';
import type { Badge, BadgeMetric, Totals } from '../badges';
import { BadgeGrid, BadgeSheet } from '../components/BadgeGrid';
import { WeekCard } from '../components/WeekCard';

const BADGE_METRICS: BadgeMetric[] = ['outingCount', 'distanceM'];

export interface ProgressViewProps {
  week: DayActivity[];
  totals: Totals;
  badges: Badge[];
  nowMs: number;
  units: Units;
  onPlanRoute: () => void;
}

export function ProgressView({
  week,
  totals,
  badges,
  nowMs,
  units,
  onPlanRoute,
}: ProgressViewProps) {
  const { t } = useTranslation('achievements');
  // The badge outlives the sheet's visibility, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState({ badge: badges[0], isVisible: false });
  const earnedCount = badges.filter(badge => badge.award).length;
  return (
    <Screen header={<Header title={t('title')} />}>
      {earnedCount === 0 && (
        <Banner
          icon={Footprints}
          message={t('firstWalk.message')}
          action={{ label: t('firstWalk.action'), onPress: onPlanRoute }}
        />
      )}
      <WeekCard week={week} nowMs={nowMs} units={units} />
      <Card>
        <StatRow>
          <Stat
            value={String(totals.outingCount)}
            label={t('totals.outings')}
          />
          <Stat
            {...getLongDistanceParts(totals.distanceM, units)}
            label={t('totals.distance')}
          />
          <Stat
            value={String(earnedCount)}
            unit={t('rings.goal', { goal: String(badges.length) })}
            label={t('totals.badges')}
          />
        </StatRow>
      </Card>
      {BADGE_METRICS.map(metric => (
        <Fragment key={metric}>
          <SectionHeader title={t(`badges.sections.${metric}`)} />
          <BadgeGrid
            badges={badges.filter(badge => badge.metric === metric)}
            units={units}
            onSelect={badge => setSheet({ badge, isVisible: true })}
          />
        </Fragment>
      ))}
      <BadgeSheet
        {...sheet}
        units={units}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      />
    </Screen>
  );
}
