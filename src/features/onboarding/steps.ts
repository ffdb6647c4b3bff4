import type { Persona } from '../../api';

const STEPS = ['welcome', 'location', 'persona', 'dog', 'units'] as const;

export type OnboardingStep = (typeof STEPS)[number];

export function listSteps(persona: Persona): OnboardingStep[] {
  return STEPS.filter(step => step !== 'dog' || persona === 'pet');
}
