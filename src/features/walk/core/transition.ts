import type {
  NavigationEffect,
  NavigationState,
  Step,
  Transition,
} from './types';

export function createTransition(
  state: NavigationState,
  ...effects: NavigationEffect[]
): Transition {
  return { state, effects };
}

/** Runs `steps` in order and collects their effects. Stops when the walk ends. */
export function runSteps(
  initialState: NavigationState,
  steps: Step[],
): Transition {
  let state = initialState;
  const effects: NavigationEffect[] = [];
  for (const step of steps) {
    if (state.ending !== null) {
      break;
    }
    const transition = step(state);
    state = transition.state;
    effects.push(...transition.effects);
  }
  return { state, effects };
}
