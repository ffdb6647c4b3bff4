export { getBreedName } from './breeds';
export { BreedPicker, BreedSheet } from './components/BreedPicker';
export { PetAdvisories } from './components/PetAdvisories';
export { startPetAdvisories } from './walkAdvisories';
