import { formatInteger, MAX_EVENT_COUNT } from '@cytally/domain';
import { Button, Text } from '@/components';
import { useCountSession } from '../session/session-context';
import { GuardedSheet } from './GuardedSheet';

interface EventLimitSheetProps {
  onFinish: () => void;
}

export function EventLimitSheet({ onFinish }: EventLimitSheetProps) {
  const { dismissEventLimit } = useCountSession();

  function finishCount() {
    dismissEventLimit();
    onFinish();
  }

  return (
    <GuardedSheet
      testID="event-limit-sheet"
      title="This count is full"
      renderActions={(isLocked) => (
        <>
          <Button label="Finish this count" disabled={isLocked} onPress={finishCount} />
          <Button
            label="Cancel"
            variant="outline"
            disabled={isLocked}
            onPress={dismissEventLimit}
          />
        </>
      )}
    >
      {() => (
        <Text color="neutral">
          A case holds {formatInteger(MAX_EVENT_COUNT)} taps and corrections. Everything counted so
          far is kept; finish this count and start another.
        </Text>
      )}
    </GuardedSheet>
  );
}
