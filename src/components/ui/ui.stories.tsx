import type { Meta, StoryObj } from '@storybook/react-native';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import {
  Advisory,
  Banner,
  Button,
  Card,
  Chip,
  ConfirmDialog,
  Header,
  IconButton,
  ListCard,
  ListRow,
  Pill,
  ProgressBar,
  Ring,
  Screen,
  SectionHeader,
  SegmentedControl,
  Skeleton,
  Slider,
  Stat,
  StatRow,
  SwitchRow,
  Text,
  TextField,
} from '.';
import { ToastCard } from './Toast';

const ignoreEvent = () => {};

export default { title: 'UI/Components' } satisfies Meta;

export const Controls: StoryObj = {
  render: () => (
    <Screen
      header={
        <Header
          title="Controls"
          subtitle="Buttons and inputs"
          onBack={ignoreEvent}
        />
      }
    >
      <View style={styles.row}>
        <Button icon={Plus} label="New route" />
        <Button variant="secondary" label="Planner" />
        <Button variant="tinted" label="Add stop" />
        <Button variant="danger" label="End" />
        <Button label="Sending" isLoading />
        <Button label="Disabled" disabled />
      </View>
      <View style={styles.row}>
        <IconButton variant="tinted" icon={Heart} label="Favourite" />
        <IconButton variant="floating" icon={Bell} label="Notices" />
        <Chip icon={Footprints} label="Walker" isSelected />
        <Chip label="Runner" isSelected={false} />
      </View>
      <SegmentedControl
        label="Order"
        options={[
          { value: 'rank', label: 'Best first' },
          { value: 'time', label: 'By time' },
        ]}
        value="rank"
        onChange={ignoreEvent}
      />
      <Slider
        label="Length"
        valueText="3 km"
        value={3}
        min={1}
        max={10}
        onChange={ignoreEvent}
      />
      <TextField
        label="Route name"
        value="Morning loop"
        hint="Shown in your Library."
      />
      <TextField
        label="Email"
        value="walker@"
        error="Enter a whole email address."
      />
    </Screen>
  ),
};

export const Content: StoryObj = {
  render: () => (
    <Screen>
      <Header
        eyebrow="Thursday 15 July"
        title="Content"
        trailing={<Pill tone="success" icon={Check} label="No steps" />}
      />
      <Card style={styles.stack}>
        <Ring progress={0.72} label="Moving time">
          <Text variant="title">72</Text>
        </Ring>
        <StatRow>
          <Stat value="1.2" unit="km" label="Distance" />
          <Stat value="16" unit="min" label="Time" />
          <Stat value="98" unit="bpm" label="Heart rate" />
        </StatRow>
        <ProgressBar progress={0.55} color="heat" label="Heat" />
        <Skeleton width="60%" />
      </Card>
      <SectionHeader
        title="Rows"
        action={{ label: 'See all', onPress: ignoreEvent }}
      />
      <ListCard>
        <ListRow
          icon={Footprints}
          title="Persona"
          value="Walker"
          onPress={ignoreEvent}
        />
        <SwitchRow
          icon={Bell}
          title="Daily notice"
          subtitle="The best hour to go out"
          value
          onValueChange={ignoreEvent}
        />
        <ListRow
          icon={Trash}
          tone="danger"
          title="Delete local data"
          onPress={ignoreEvent}
        />
      </ListCard>
    </Screen>
  ),
};

export const Messages: StoryObj = {
  render: () => (
    <Screen>
      <Banner
        title="Location is off"
        message="You can still plan between two addresses."
        action={{ label: 'Allow location', onPress: ignoreEvent }}
      />
      <Banner tone="success" message="Ready offline" />
      <Banner
        tone="danger"
        title="That didn’t save"
        message="Free some space, then try again."
      />
      <Advisory
        title="60 m is steeper than 5%"
        message="There is no gentler way."
      />
      <ToastCard message="Route deleted" onUndo={ignoreEvent} />
      <ToastCard message="The file couldn’t be shared" isError />
    </Screen>
  ),
};

export const Confirmation: StoryObj = {
  render: () => (
    <ConfirmDialog
      isVisible
      isDestructive
      title="End this walk?"
      message="It will be kept in your history."
      confirmLabel="End walk"
      onConfirm={ignoreEvent}
      onCancel={ignoreEvent}
    />
  ),
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stack: { gap: spacing.md },
});
