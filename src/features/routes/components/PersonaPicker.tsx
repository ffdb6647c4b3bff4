import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Persona } from '../../../api';
import { Chip } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { spacing, useIsLargeText } from '../../../theme';
import { PERSONA_ICONS, PERSONAS } from '../../profile';

/** On a narrower screen, a third of a row has no room for an icon beside the label. */
const MIN_WIDTH_FOR_ICONS = 360;

interface PersonaPickerProps {
  value: Persona;
  onChange: (persona: Persona) => void;
}

export function PersonaPicker({ value, onChange }: PersonaPickerProps) {
  const { t } = useTranslation(['routes', 'profile']);
  const isLargeText = useIsLargeText();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  return (
    <View
      role="radiogroup"
      aria-label={t('builder.persona')}
      style={styles.grid}
    >
      {PERSONAS.map(persona => (
        <Chip
          key={persona}
          label={t(`profile:personas.${persona}`)}
          accessibilityHint={t(`profile:personaDescriptions.${persona}`)}
          icon={hasIcons ? PERSONA_ICONS[persona] : undefined}
          isSelected={persona === value}
          onPress={() => onChange(persona)}
          style={[styles.chip, !isLargeText && styles.third]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  third: { flexBasis: '29%' },
  chip: { flexGrow: 1, paddingHorizontal: 6, gap: spacing.xs },
});
