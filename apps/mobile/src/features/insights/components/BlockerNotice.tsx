import {
  formatCellCount,
  getTotal,
  MIN_INSIGHT_TOTAL,
  MONTHLY_FREE_CREDITS,
  type Balance,
  type SavedCase,
} from '@cytally/domain';
import { formatDay, Notice } from '@/components';
import type { InsightBlocker } from '../insight-requirements';

interface BlockerNoticeProps {
  blocker: InsightBlocker;
  savedCase: SavedCase;
  balance: Balance | undefined;
}

function getNoticeText({ blocker, savedCase, balance }: BlockerNoticeProps) {
  const total = getTotal(savedCase.counts);
  switch (blocker) {
    case 'no_server':
      return {
        title: 'Not available in this version',
        message: 'AI insights need an account, and sign-in is not set up.',
      };
    case 'too_few_cells':
      return {
        title: `Needs at least ${MIN_INSIGHT_TOTAL} cells`,
        message: `This count has ${formatCellCount(total)}. Count ${MIN_INSIGHT_TOTAL - total} more, then save the case.`,
      };
    case 'signed_out':
      return {
        title: 'Sign in to get an insight',
        message: `An account comes with ${MONTHLY_FREE_CREDITS} free credits every month.`,
      };
    case 'case_not_owned':
      return {
        title: 'This case is not in your account',
        message: 'It is saved on this device only. Add it to your account to get an insight.',
      };
    case 'model_not_configured':
      return {
        title: 'AI insights are not set up',
        message: 'The server has no AI service at the moment. Your credits are not affected.',
      };
    case 'no_credits':
      return {
        title: 'No credits left',
        message: `You get ${MONTHLY_FREE_CREDITS} free credits ${balance ? `on ${formatDay(balance.nextRefillAt)}` : 'each month'}.`,
      };
  }
}

export function BlockerNotice(props: BlockerNoticeProps) {
  return (
    <Notice
      tone={props.blocker === 'signed_out' ? 'accent' : 'warning'}
      {...getNoticeText(props)}
    />
  );
}
