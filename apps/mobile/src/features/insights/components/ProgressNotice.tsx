import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Button, Notice, useAnnouncement } from '@/components';
import { useIsOnline } from '@/stores/use-is-online';
import type { InsightProgress } from '../case-insights';
import type { InsightEngine } from '../insight-engine';
import { useIsConnected } from '../insight-hooks';
import { FAILURE_MESSAGES, getRefusalMessage } from '../insight-messages';

interface ProgressNoticeProps {
  progress: InsightProgress;
  queue: InsightEngine['queue'];
}

const SENDING_NOTICE = {
  tone: 'accent',
  icon: Sparkles,
  title: 'Sending the request',
  message: 'No credit has been spent yet.',
} as const;

const PENDING_NOTICE = {
  tone: 'warning',
  icon: Clock,
  title: 'Pending',
  message:
    'Your request is saved and will be sent once you are connected. No credit is spent until then.',
} as const;

export function ProgressNotice({ progress, queue }: ProgressNoticeProps) {
  const isOnline = useIsOnline();
  const isConnected = useIsConnected(queue);
  useAnnouncement(progress.status === 'queued' && !isConnected ? 'Insight pending' : null);

  function renderButton(label: string, onPress: () => void) {
    return <Button label={label} variant="outline" isCompact onPress={onPress} />;
  }

  switch (progress.status) {
    case 'queued':
      return (
        <Notice
          {...(isConnected ? SENDING_NOTICE : PENDING_NOTICE)}
          actions={renderButton('Cancel request', () =>
            queue.discardRequest(progress.request.requestId),
          )}
        />
      );
    case 'running':
      return isConnected ? (
        <Notice
          tone="accent"
          icon={Sparkles}
          title="Reviewing the count"
          message="This usually takes under a minute. You can leave this screen; the insight is saved with the case."
        />
      ) : (
        <Notice
          tone="warning"
          icon={Clock}
          title="Waiting for the result"
          message="The connection was lost. Cytally keeps checking, and you will not be charged twice."
          actions={isOnline && renderButton('Check now', queue.requestRun)}
        />
      );
    case 'refused':
      return (
        <Notice
          tone="error"
          title="Not generated"
          message={`${getRefusalMessage(progress.request.refusalReason)} No credit was spent.`}
          actions={renderButton('Dismiss', () => queue.discardRequest(progress.request.requestId))}
        />
      );
    case 'failed':
      return (
        <Notice
          tone="error"
          title="Insight failed"
          message={`${FAILURE_MESSAGES[progress.insight.failureReason]} Your credit was refunded.`}
        />
      );
  }
}
