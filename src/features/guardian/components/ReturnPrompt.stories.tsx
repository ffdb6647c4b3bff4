import type { Meta, StoryObj } from '@storybook/react-native';
import {
  buildRoute,
  ROUTE_START,
  SHADY_ROUTE,
} from '../../../../test/fixtures/routes';
import {
  buildStrain,
  HIGH_HEAT_STRAIN,
} from '../../../../test/fixtures/strain';
import type { ReturnPreview } from '../../walk';
import { ReturnPromptView } from './ReturnPrompt.view';

const preview: ReturnPreview = {
  toStart: SHADY_ROUTE,
  toDestination: null,
  shadedBench: {
    amenity: { ...ROUTE_START, kind: 'bench', isShadedBySlot: [true] },
    distanceM: 90,
  },
  water: {
    amenity: { ...ROUTE_START, kind: 'water', isShadedBySlot: [false] },
    distanceM: 400,
  },
};
const emptyPreview = {
  toStart: null,
  toDestination: null,
  shadedBench: null,
  water: null,
};

const meta = {
  title: 'Guardian/Return prompt',
  component: ReturnPromptView,
  args: {
    isVisible: true,
    strain: HIGH_HEAT_STRAIN,
    units: 'metric',
    persona: 'senior',
    weighting: 'summer',
    isSunDown: false,
    preview,
    contact: null,
    isRouting: false,
    hasRoutingFailed: false,
    onAccept: () => {},
    onGoToAmenity: () => {},
    onCall: () => {},
    onDismiss: () => {},
  },
} satisfies Meta<typeof ReturnPromptView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const Heat: Story = {};

export const EveryAlternative: Story = {
  args: {
    units: 'imperial',
    preview: { ...preview, toDestination: buildRoute([{ lengthM: 400 }]) },
    contact: { name: 'my daughter', phoneNumber: '07700 900123' },
  },
};

export const ColdWithSteepWayBack: Story = {
  args: {
    weighting: 'winter',
    strain: buildStrain({
      total: 70,
      level: 'high',
      heat: 0,
      cold: 70,
      coldDurationS: 2940,
      feelsC: -12,
    }),
    preview: {
      ...emptyPreview,
      toStart: buildRoute([
        { lengthM: 600, exposure: 'exposed' },
        { lengthM: 200, gradePct: 9, isOverGradeCap: true },
      ]),
    },
  },
};

export const CyclistRetracing: Story = {
  args: {
    persona: 'cyclist',
    preview: {
      ...emptyPreview,
      toStart: { ...SHADY_ROUTE, mayOpposeOneWay: true },
    },
  },
};

export const AtTheStart: Story = { args: { preview: emptyPreview } };

export const Planning: Story = { args: { preview: undefined } };

export const NoWayFound: Story = {
  args: { hasRoutingFailed: true },
};
