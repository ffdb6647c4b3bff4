import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import {
  BackButton,
  Banner,
  Button,
  Disclaimer,
  ListCard,
  ListRow,
  ProgressBar,
  Screen,
  Text,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { createStyles, spacing, useIsLargeText } from '../../../theme';
import { BreedPicker } from '../../pets';
import {
  PERSONA_ICONS,
  PERSONAS,
  UNIT_SYSTEMS,
  type Profile,
} from '../../profile';
import {
  LocationFigure,
  ParkScene,
  RouteFigure,
  SignpostFigure,
} from '../components/ParkScene';
import { listSteps, type OnboardingStep } from '../steps';

const FIGURES: Partial<Record<OnboardingStep, () => React.JSX.Element>> = {
  welcome: RouteFigure,
  location: LocationFigure,
  units: SignpostFigure,
};

export type OnboardingChoices = Pick<
  Profile,
  'persona' | 'dogBreedId' | 'units'
>;

export interface OnboardingViewProps {
  step: OnboardingStep;
  choices: OnboardingChoices;
  onChange(changes: Partial<OnboardingChoices>): void;
  onAllowLocation(): void;
  onNext(): void;
  onBack(): void;
}

export function OnboardingView(props: OnboardingViewProps) {
  const { step, choices, onAllowLocation, onNext, onBack } = props;
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const steps = listSteps(choices.persona);
  const stepIndex = steps.indexOf(step);
  const Figure = isLargeText ? undefined : FIGURES[step];
  const header = stepIndex > 0 && (
    <View style={styles.header}>
      <BackButton onPress={onBack} />
      <View style={styles.progress}>
        <ProgressBar
          height={6}
          progress={stepIndex / (steps.length - 1)}
          label={t('progress', { step: stepIndex, count: steps.length - 1 })}
        />
      </View>
    </View>
  );
  const footer = (
    <>
      <Button
        label={t(`steps.${step}.action`)}
        onPress={step === 'location' ? onAllowLocation : onNext}
      />
      {step === 'location' && (
        <Button variant="plain" label={t('notNow')} onPress={onNext} />
      )}
    </>
  );
  return (
    // The key starts each step scrolled to its top.
    <Screen key={step} testID="onboarding" header={header} footer={footer}>
      {Figure && (
        <View style={styles.illustration}>
          <View style={styles.scene}>
            <ParkScene>
              <Figure />
            </ParkScene>
          </View>
        </View>
      )}
      <View style={styles.texts}>
        <Text role="heading" variant={isLargeText ? 'heading' : 'largeTitle'}>
          {t(`steps.${step}.title`)}
        </Text>
        <Text color="textSecondary">{t(`steps.${step}.message`)}</Text>
      </View>
      <StepContent {...props} />
    </Screen>
  );
}

function StepContent({ step, choices, onChange }: OnboardingViewProps) {
  const { t } = useTranslation(['onboarding', 'profile']);
  switch (step) {
    case 'welcome':
      return <Disclaimer />;
    case 'location':
      return <Banner icon={Lock} message={t('locationPromise')} />;
    case 'persona':
      return (
        <ListCard>
          {PERSONAS.map(persona => (
            <ListRow
              key={persona}
              icon={PERSONA_ICONS[persona]}
              tone={persona === choices.persona ? 'primary' : 'neutral'}
              title={t(`profile:personas.${persona}`)}
              subtitle={t(`profile:personaDescriptions.${persona}`)}
              isSelected={persona === choices.persona}
              onPress={() => onChange({ persona })}
            />
          ))}
        </ListCard>
      );
    case 'dog':
      return (
        <BreedPicker
          value={choices.dogBreedId}
          onChange={dogBreedId => onChange({ dogBreedId })}
        />
      );
    case 'units':
      return (
        <ListCard>
          {UNIT_SYSTEMS.map(units => (
            <ListRow
              key={units}
              title={t(`profile:units.${units}`)}
              subtitle={t(`profile:unitDescriptions.${units}`)}
              isSelected={units === choices.units}
              onPress={() => onChange({ units })}
            />
          ))}
        </ListCard>
      );
  }
}

const useStyles = createStyles(() => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1 },
  illustration: { flexGrow: 1, minHeight: 160 },
  scene: { position: 'absolute', inset: 0 },
  texts: { gap: spacing.sm, paddingVertical: spacing.xs },
}));
