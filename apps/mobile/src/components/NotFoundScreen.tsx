import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface NotFoundScreenProps {
  title?: string;
  message?: string;
}

export function NotFoundScreen({
  title = 'Page not found',
  message = 'This link does not lead anywhere in Cytally.',
}: NotFoundScreenProps) {
  return (
    <Screen header={{ title: 'Not found' }}>
      <EmptyState
        icon={SearchX}
        cellCode="monocyte"
        title={title}
        message={message}
        action={<Button label="Go to Home" onPress={() => router.dismissTo('/')} />}
      />
    </Screen>
  );
}
