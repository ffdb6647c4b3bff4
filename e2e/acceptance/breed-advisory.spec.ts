import { BREEDS } from '../../src/features/pets/breeds';
import { generateRoute } from '../support/planning';
import { expect, test } from '../support/test';

function getBreedId(name: string, maxSafeTempC: number): number {
  const [breed] = BREEDS.filter(candidate => candidate.name === name);
  expect(breed.maxSafeTempC).toBe(maxSafeTempC);
  return breed.id;
}

test('at 24 °C, a breed with a limit of 26 °C gets the advisory', async ({
  app,
  page,
}) => {
  await app.launch({
    profile: { persona: 'pet', dogBreedId: getBreedId('Golden Retriever', 26) },
    weather: 24,
  });

  await generateRoute(app, { to: 'Linden Park' });

  const advisory = page.getByTestId('breed-advisory');
  await expect(advisory).toBeInViewport();
  await expect(advisory).toContainText('Warm for your Golden Retriever');
  await expect(advisory).toContainText(
    'Wellness guidance, not medical advice.',
  );
});

test('at 24 °C, a breed with a limit of 31 °C gets none', async ({
  app,
  page,
}) => {
  await app.launch({
    profile: { persona: 'pet', dogBreedId: getBreedId('Whippet', 31) },
    weather: 24,
  });

  await generateRoute(app, { to: 'Linden Park' });

  await expect(page.getByTestId('pet-surfaces')).toContainText(
    'Sunlit asphalt',
  );
  await expect(page.getByTestId('breed-advisory')).toHaveCount(0);
});
