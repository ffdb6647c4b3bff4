import { t } from '../../i18n';
import { createFuzzySearch } from '../../lib/fuzzySearch';
import {
  BREED_ROWS,
  RAISED_RISK_BREED_NAMES,
  type Coat,
  type Size,
  type Skull,
} from './breedTable';

export type HeatTolerance = 'low' | 'med' | 'high';

export interface Breed {
  id: number;
  name: string;
  otherNames: string[];
  heatTolerance: HeatTolerance;
  brachycephalic: boolean;
  /** A product heuristic that no vet has reviewed. Never present it as a safe limit. */
  maxSafeTempC: number;
}

/** The limit of a small, light-coated dog with a regular muzzle. Each trait lowers it. */
const BASE_LIMIT_C = 31;
/** A short muzzle makes panting less effective. */
const SKULL_DEDUCTIONS_C: Record<Skull, number> = { regular: 0, flat: 5 };
const COAT_DEDUCTIONS_C: Record<Coat, number> = {
  light: 0,
  dense: 2,
  heavy: 5,
};
/** A large body has less surface for its mass. */
const SIZE_DEDUCTIONS_C: Record<Size, number> = {
  small: 0,
  medium: 0,
  large: 1,
  giant: 3,
};
const RAISED_RISK_DEDUCTION_C = 2;
/** Below this, the advisory would appear on most mild days and be ignored. */
const MIN_LIMIT_C = 21;
/** "Mixed or not sure" takes a limit just below the table's median. */
const UNKNOWN_BREED_LIMIT_C = 27;

function getHeatTolerance(maxSafeTempC: number): HeatTolerance {
  if (maxSafeTempC <= 26) {
    return 'low';
  }
  return maxSafeTempC <= 29 ? 'med' : 'high';
}

export const BREEDS: Breed[] = BREED_ROWS.map(
  ([id, name, skull, coat, size, otherNames = []]) => {
    const deductionC =
      SKULL_DEDUCTIONS_C[skull] +
      COAT_DEDUCTIONS_C[coat] +
      SIZE_DEDUCTIONS_C[size] +
      (RAISED_RISK_BREED_NAMES.includes(name) ? RAISED_RISK_DEDUCTION_C : 0);
    const maxSafeTempC = Math.max(MIN_LIMIT_C, BASE_LIMIT_C - deductionC);
    return {
      id,
      name,
      otherNames,
      heatTolerance: getHeatTolerance(maxSafeTempC),
      brachycephalic: skull === 'flat',
      maxSafeTempC,
    };
  },
);

/** Returns null for "Mixed or not sure" and for an id that is not in the table. */
export function findBreed(breedId: number | null): Breed | null {
  return BREEDS.find(breed => breed.id === breedId) ?? null;
}

export function getBreedName(breedId: number | null): string {
  return findBreed(breedId)?.name ?? t('pets:mixedBreed');
}

export function getMaxSafeTempC(breedId: number | null): number {
  return findBreed(breedId)?.maxSafeTempC ?? UNKNOWN_BREED_LIMIT_C;
}

export const searchBreeds = createFuzzySearch(BREEDS, breed => [
  breed.name,
  ...breed.otherNames,
]);
