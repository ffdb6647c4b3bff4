import type { Meta, StoryObj } from '@storybook/react-native';
import { BreedSheet } from './BreedPicker';

const meta = {
  title: 'Pets/Breed picker',
  component: BreedSheet,
  args: { isVisible: true, value: 48, onChange: () => {}, onClose: () => {} },
} satisfies Meta<typeof BreedSheet>;

export default meta;

type Story = StoryObj<typeof meta>;

export const AllBreeds: Story = {};
export const MisspeltQuery: Story = { args: { initialQuery: 'retreiver' } };
export const NoMatch: Story = { args: { initialQuery: 'Xoloitzcuintli' } };
