import type { Preview } from '@storybook/react-native';
import { NativeMapView } from '../../src/platform/native/map/NativeMapView';
import { getDevServerUrl } from '../phone/devServerUrl';
import { StoryFrame, type StoryParameters } from './StoryFrame';

const ENVIRONMENT = { serverUrl: getDevServerUrl(), MapView: NativeMapView };

export default {
  // Each screen keeps clear of the safe area by itself.
  parameters: { noSafeArea: true },
  decorators: [
    (Story, { id, parameters }) => (
      <StoryFrame
        key={id}
        environment={ENVIRONMENT}
        parameters={parameters as StoryParameters}
      >
        <Story />
      </StoryFrame>
    ),
  ],
} satisfies Preview;
