import type { Meta, StoryObj } from '@storybook/react-native';
import { StyleSheet, View } from 'react-native';
import {
  buildPlannedRoute,
  buildRoute,
  buildWeatherHour,
} from '../../../../test/fixtures/routes';
import {
  buildStrain,
  buildStrainRecord,
  HIGH_HEAT_STRAIN,
  UNAVAILABLE_STRAIN,
} from '../../../../test/fixtures/strain';
import { GuardianChipView } from './GuardianChip.view';
import { StrainSummary } from './StrainSummary';
import { StrainWarning } from './StrainWarning';

const meta = {
  title: 'Guardian/Parts',
  parameters: { layout: 'padded' },
} satisfies Meta;
export default meta;

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });

const CHIP_STRAINS = [
  buildStrain(),
  buildStrain({ level: 'building' }),
  HIGH_HEAT_STRAIN,
  buildStrain({ effort: { status: 'noMaxHeartRate' } }),
  UNAVAILABLE_STRAIN,
];

export const Chips: StoryObj = {
  render: () => (
    <>
      {CHIP_STRAINS.map((strain, index) => (
        <View key={index} style={styles.row}>
          <GuardianChipView strain={strain} onPress={() => {}} />
        </View>
      ))}
    </>
  ),
};

export const PreviewWarnings: StoryObj = {
  render: () => (
    <>
      {[36, -22].map(feelsC => (
        <StrainWarning
          key={feelsC}
          planned={buildPlannedRoute({
            persona: 'senior',
            route: buildRoute([{ lengthM: 3000, exposure: 'partial' }]),
            weatherHours: [buildWeatherHour({ feelsC })],
          })}
        />
      ))}
    </>
  ),
};

export const Summaries: StoryObj = {
  render: () => (
    <>
      <StrainSummary
        walk={buildStrainRecord([0, 9, 21, 28, 44, 63, 74, 69, 61, 58])}
      />
      <StrainSummary walk={buildStrainRecord([0, 4, 9, 18, 16, 21])} />
      <StrainSummary walk={buildStrainRecord([0, 0])} />
    </>
  ),
};
