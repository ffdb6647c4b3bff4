import { t } from '../../i18n';
import {
  formatDuration,
  formatTemperature,
  type Units,
} from '../../lib/format';
import { getEffortStrain, type Effort, type Strain } from './strain/strain';
import { COLD_THRESHOLD_C, HEAT_THRESHOLD_C } from './strain/thermalStrain';

export type StrainPartName = 'heat' | 'cold' | 'effort';

export interface StrainPart {
  name: StrainPartName;
  strain: number;
  status: string;
  rule: string;
}

/** Returns the part that contributes most to `strain`. */
export function findMainCause({ heat, cold, effort }: Strain): StrainPartName {
  if (getEffortStrain(effort) > Math.max(heat, cold)) return 'effort';
  return heat >= cold ? 'heat' : 'cold';
}

export function describeStrainParts(
  strain: Strain,
  units: Units,
): StrainPart[] {
  const { feelsC, heat, cold, effort } = strain;

  function describeWeather(
    isBuilding: boolean,
    partStrain: number,
    durationS: number,
  ): string {
    if (feelsC === null) return t('guardian:parts.notMeasured');
    const temperature = formatTemperature(feelsC, units);
    if (isBuilding)
      return t('guardian:parts.feelsFor', {
        temperature,
        duration: formatDuration(durationS),
      });
    return t(
      partStrain >= 1 ? 'guardian:parts.easing' : 'guardian:parts.feels',
      { temperature },
    );
  }

  return [
    {
      name: 'heat',
      strain: heat,
      status: describeWeather(
        feelsC !== null && feelsC > HEAT_THRESHOLD_C,
        heat,
        strain.hotDurationS,
      ),
      rule: t('guardian:parts.heatRule', {
        temperature: formatTemperature(HEAT_THRESHOLD_C, units),
      }),
    },
    {
      name: 'cold',
      strain: cold,
      status: describeWeather(
        feelsC !== null && feelsC < COLD_THRESHOLD_C,
        cold,
        strain.coldDurationS,
      ),
      rule: t('guardian:parts.coldRule', {
        temperature: formatTemperature(COLD_THRESHOLD_C, units),
      }),
    },
    {
      name: 'effort',
      strain: getEffortStrain(effort),
      status: describeEffort(effort),
      rule: t('guardian:parts.effortRule'),
    },
  ];
}

function describeEffort(effort: Effort): string {
  if (effort.status === 'measured')
    return t('guardian:parts.sustained', {
      percent: Math.round(effort.sustainedPct),
    });
  return t(
    effort.status === 'collecting'
      ? 'guardian:parts.collecting'
      : 'guardian:parts.notMeasured',
  );
}
