import { useState } from 'react';
import { useBackHandler } from '../../../components/ui';
import { useLocationPermission, useServices } from '../../../services';
import { updateProfile } from '../../profile';
import { listSteps } from '../steps';
import {
  OnboardingView,
  type OnboardingChoices,
} from './OnboardingScreen.view';

function getInitialChoices(): OnboardingChoices {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return {
    persona: 'walker',
    dogBreedId: null,
    units: locale.includes('-US') ? 'imperial' : 'metric',
  };
}

export function OnboardingScreen() {
  const services = useServices();
  const permission = useLocationPermission();
  const [choices, setChoices] = useState(getInitialChoices);
  const [stepIndex, setStepIndex] = useState(0);
  const steps = listSteps(choices.persona);
  const handleBack = () => setStepIndex(stepIndex - 1);
  useBackHandler(stepIndex > 0, handleBack);

  function handleNext() {
    if (stepIndex < steps.length - 1) {
      setStepIndex(stepIndex + 1);
    } else {
      updateProfile(services, { ...choices, hasCompletedOnboarding: true });
    }
  }

  return (
    <OnboardingView
      step={steps[stepIndex]}
      choices={choices}
      onChange={changes => setChoices({ ...choices, ...changes })}
      onAllowLocation={() => permission.requestAccess().finally(handleNext)}
      onNext={handleNext}
      onBack={handleBack}
    />
  );
}
