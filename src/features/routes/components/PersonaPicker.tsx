import { StyleSheet, View } from 'react-native';
import type { Persona } from '../../../api';
import { Chip } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme';
import { PERSONA_ICONS, PERSONAS } from '../../profile';

interface PersonaPickerProps {
  value: Persona;
  onChange: (persona: Persona) => void;
}

export function PersonaPicker({ value, onChange }: PersonaPickerProps) {
  const { t } = useTranslation(['routes', 'profile']);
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
          icon={PERSONA_ICONS[persona]}
          isSelected={persona === value}
          onPress={() => onChange(persona)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Three to a row where the labels fit, and fewer under large text.
  chip: { flexGrow: 1, minWidth: '29%', paddingHorizontal: 6, gap: spacing.xs },
});
