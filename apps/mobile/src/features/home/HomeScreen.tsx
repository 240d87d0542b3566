import { Button, Screen, Text } from '@/components';

export function HomeScreen() {
  return (
    <Screen
      header={{ title: 'Cytally', isRoot: true }}
      footer={<Button testID="new-count" label="New count" />}
    >
      <Text>Recent cases</Text>
    </Screen>
  );
}
