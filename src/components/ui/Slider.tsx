import NativeSlider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { spacing, TOUCH_TARGET, useTheme } from '../../theme';
import { IconButton } from './IconButton';

interface SliderProps {
  /** The name that a screen reader announces. */
  label: string;
  /** The value as a screen reader announces it, with its unit. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

/** A slider between two step buttons, so that no value needs a precise drag. */
export function Slider({
  label,
  valueText,
  value,
  min,
  max,
  step = 1,
  onChange,
}: SliderProps) {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <IconButton
        icon={Minus}
        variant="outlined"
        label={t('decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <NativeSlider
        aria-label={label}
        aria-valuetext={valueText}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        onValueChange={onChange}
        minimumTrackTintColor={colors.primaryFill}
        maximumTrackTintColor={colors.borderStrong}
        thumbTintColor={colors.primaryFill}
        style={styles.slider}
      />
      <IconButton
        icon={Plus}
        variant="outlined"
        label={t('increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1, height: TOUCH_TARGET },
});
