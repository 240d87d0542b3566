import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import type { SignInProblem } from './sign-in-flow';
import { Notice, useAnnouncement, type NoticeProps } from '@/components';
import { useIsOnline } from '@/stores/use-is-online';

interface SignInNoticeProps {
  problem: SignInProblem | null;
  /** Offered with the rate limit's notice. */
  rateLimitAction?: ReactNode;
}

const OFFLINE_NOTICE: NoticeProps = {
  tone: 'warning',
  icon: WifiOff,
  title: 'You’re offline',
  message: 'Sign-in needs a connection. You can keep counting and saving on this device.',
};

const PROBLEM_NOTICES: Partial<Record<SignInProblem['reason'], NoticeProps>> = {
  unreachable: {
    ...OFFLINE_NOTICE,
    title: 'Can’t reach the server',
    message: 'You may be offline. Try again, or keep counting and saving on this device.',
  },
  rate_limited: {
    tone: 'warning',
    title: 'Too many codes requested',
    message: 'Use the code in the latest e-mail, or wait to ask for a new one.',
  },
  mail_failed: {
    tone: 'warning',
    title: 'The e-mail couldn’t be sent',
    message: 'Check the address, and try again in a minute.',
  },
};

/** The problems that belong to no field. */
export function SignInNotice({ problem, rateLimitAction }: SignInNoticeProps) {
  const isOnline = useIsOnline();
  const notice = isOnline ? problem && PROBLEM_NOTICES[problem.reason] : OFFLINE_NOTICE;
  useAnnouncement(notice?.title);
  if (!notice) return null;
  return <Notice {...notice} actions={problem?.reason === 'rate_limited' && rateLimitAction} />;
}
