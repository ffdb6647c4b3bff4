import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';
import {
  Advisory,
  Button,
  ModalSheet,
  ProgressBar,
  Slider,
  SwitchRow,
  Text,
  TextField,
} from '..';
import { renderWithServices } from '../../../../test/render';

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  renderWithServices(<Button label="Send" isLoading onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
  expect(screen.getByRole('button', { name: 'Send' })).toBeBusy();
  expect(onPress).not.toHaveBeenCalled();
});

test('an advisory always carries the disclaimer', () => {
  renderWithServices(<Advisory title="Hot pavement" />);
  expect(
    screen.getByText('Wellness guidance, not medical advice.'),
  ).toBeOnTheScreen();
});

test('pressing anywhere on a switch row toggles it', () => {
  const onValueChange = jest.fn();
  renderWithServices(
    <SwitchRow title="Voice" value onValueChange={onValueChange} />,
  );
  fireEvent.press(screen.getByText('Voice'));
  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('a field announces its error in place of its hint', () => {
  renderWithServices(
    <TextField label="Email" hint="For the link" error="Enter an address" />,
  );
  expect(screen.getByRole('alert')).toHaveTextContent('Enter an address');
  expect(screen.queryByText('For the link')).toBeNull();
});

describe('a field under 200% text', () => {
  beforeEach(() => {
    jest
      .spyOn(Dimensions, 'get')
      .mockReturnValue({ width: 320, height: 640, scale: 2, fontScale: 2 });
  });
  afterEach(() => jest.restoreAllMocks());

  test('omits a placeholder that would be cut off', () => {
    renderWithServices(
      <TextField label="Email" placeholder="name@example.com" />,
    );
    expect(screen.queryByPlaceholderText('name@example.com')).toBeNull();
  });

  test('keeps a placeholder that stands for its hidden label', () => {
    renderWithServices(
      <TextField label="Search" isLabelHidden placeholder="Search" />,
    );
    expect(screen.getByPlaceholderText('Search')).toBeOnTheScreen();
  });
});

test('a slider cannot step past its maximum', () => {
  renderWithServices(
    <Slider
      label="Length"
      valueText="5 km"
      value={5}
      min={1}
      max={5}
      onChange={jest.fn()}
    />,
  );
  expect(
    screen.getByRole('button', { name: 'Increase: Length' }),
  ).toBeDisabled();
});

test('progress beyond the goal is announced as 100', () => {
  renderWithServices(<ProgressBar label="Distance" progress={1.4} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
    now: 100,
  });
});

test('the back button closes a sheet instead of leaving the screen', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderWithServices(
    <ModalSheet isVisible onClose={onClose}>
      <Text>Content</Text>
    </ModalSheet>,
  );
  await screen.findByText('Content');

  const [[, handleBack]] = addListener.mock.calls as unknown as [
    [string, () => boolean],
  ];
  expect(handleBack()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['Turn in 50 m', 'Turn in 50\u00A0m'],
  ['1 h 20 min ago', '1\u00A0h 20\u00A0min ago'],
  ['Leave at 10:30 AM', 'Leave at 10:30\u00A0AM'],
  ['UV 2 · 61% shade', 'UV\u00A02\u00A0· 61%\u00A0shade'],
  ['12 main street', '12 main street'],
])('"%s" cannot wrap between a number and its unit', (text, expected) => {
  renderWithServices(<Text testID="text">{text}</Text>);
  expect(screen.getByTestId('text').props.children).toBe(expected);
});
