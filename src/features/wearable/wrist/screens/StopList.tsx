import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Coffee from 'lucide-react-native/icons/coffee';
import Droplet from 'lucide-react-native/icons/droplet';
import House from 'lucide-react-native/icons/house';
import Toilet from 'lucide-react-native/icons/toilet';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../../components/ui/Touchable';
import { t } from '../../../../i18n';
import { radius, spacing, TOUCH_TARGET } from '../../../../theme';
import { STOP_CHOICES, type StopChoice } from '../../protocol/messages';
import { colors, WristText } from '../components/WristText';

const STOP_ICONS = {
  coffee: Coffee,
  water: Droplet,
  restroom: Toilet,
  home: House,
};

interface StopListProps {
  onChoose: (choice: StopChoice) => void;
  onBack: () => void;
}

/** Two rows of two, so that every choice is one tap away with no scrolling. */
export function StopList({ onChoose, onBack }: StopListProps) {
  return (
    <View style={styles.screen}>
      <WristText
        role="heading"
        variant="label"
        color="textSecondary"
        maxFontSizeMultiplier={1.1}
      >
        {t('wearable:walk.addStop')}
      </WristText>
      <View style={styles.grid}>
        {STOP_CHOICES.map(choice => {
          const Glyph = STOP_ICONS[choice];
          return (
            <Touchable
              key={choice}
              onPress={() => onChoose(choice)}
              style={styles.choice}
            >
              <Glyph size={20} color={colors.primary} />
              <WristText variant="captionStrong" maxFontSizeMultiplier={1.1}>
                {t(`wearable:stops.${choice}`)}
              </WristText>
            </Touchable>
          );
        })}
      </View>
      <Touchable onPress={onBack} style={styles.back}>
        <ChevronLeft size={16} color={colors.text} />
        <WristText variant="label" maxFontSizeMultiplier={1.1}>
          {t('wearable:stops.back')}
        </WristText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', paddingTop: '8%' },
  grid: {
    flex: 1,
    width: '76%',
    marginTop: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: spacing.xs,
  },
  choice: {
    flexBasis: '45%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  back: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
    paddingBottom: spacing.sm,
  },
});
