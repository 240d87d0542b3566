import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Notice, useAnnouncement, type NoticeProps } from '@/components';
import { useIsOnline } from '@/stores/use-is-online';
import { formatDelay } from './countdown';
import type { SignInProblem } from './sign-in-flow';

interface SignInNoticeProps {
  problem: SignInProblem | null;
  /** Until the next code can be requested. */
  remainingSeconds: number;
}

const OFFLINE_NOTICE: NoticeProps = {
  tone: 'warning',
  icon: WifiOff,
  title: 'You’re offline',
  message: 'Sign-in needs a connection. You can keep counting and saving on this device.',
};

function getProblemNotice({ problem, remainingSeconds }: SignInNoticeProps): NoticeProps | null {
  switch (problem?.reason) {
    case 'unreachable':
      return {
        ...OFFLINE_NOTICE,
        title: 'Can’t reach the server',
        message: 'You may be offline. Try again, or keep counting and saving on this device.',
      };
    case 'mail_failed':
      return {
        tone: 'warning',
        title: 'The e-mail couldn’t be sent',
        message:
          remainingSeconds > 0
            ? `Check the address. If it’s right, try again in ${formatDelay(remainingSeconds)}.`
            : 'Check the address and try again.',
      };
    case 'rate_limited':
      if (remainingSeconds === 0) return null;
      return {
        tone: 'warning',
        title: 'Too many codes requested',
        message: `Use the code in the latest e-mail, or ask for a new one in ${formatDelay(remainingSeconds)}.`,
      };
    default:
      return null;
  }
}

/** The problems that belong to no field. */
export function SignInNotice(props: SignInNoticeProps) {
  const notice = useIsOnline() ? getProblemNotice(props) : OFFLINE_NOTICE;
  useAnnouncement(notice?.title);
  return notice && <Notice {...notice} />;
}
