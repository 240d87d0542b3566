import { formatInteger } from '@cytally/domain';
import type { CaseRemoteFailure } from '@/services/case-remote';

export type SyncPhase = 'local' | 'offline' | 'blocked' | 'checking' | 'pending' | 'synced';

export interface SyncFacts {
  isSignedIn: boolean;
  isOnline: boolean;
  /** False while stored cases are still loading, when `pendingCount` may be too low. */
  isFullyLoaded: boolean;
  hasPulled: boolean;
  pullFailure: CaseRemoteFailure | null;
  pendingCount: number;
}

export interface SyncSummary {
  phase: SyncPhase;
  /** For the pill. */
  label: string;
  title: string;
  message: string;
}

const BLOCKED_MESSAGES: Record<Exclude<CaseRemoteFailure, 'unreachable'>, string> = {
  signedOut: 'Your session has ended, so you need to sign in again.',
  accountRefused: 'The server does not accept this account. It may have been deleted.',
  rejected: 'The server refused the request. Cytally keeps trying.',
};

function formatChangeCount(count: number): string {
  return count === 1 ? '1 change' : `${formatInteger(count)} changes`;
}

export function getSyncSummary(facts: SyncFacts): SyncSummary {
  const { isSignedIn, isOnline, isFullyLoaded, hasPulled, pullFailure, pendingCount } = facts;
  const countText = `${formatInteger(pendingCount)}${isFullyLoaded ? '' : '+'}`;

  if (!isSignedIn) {
    return {
      phase: 'local',
      label: 'On this device',
      title: 'Cases stay on this device',
      message: 'With an account, your cases are backed up and follow you to your other devices.',
    };
  }
  if (!isOnline || pullFailure === 'unreachable') {
    return {
      phase: 'offline',
      label: pendingCount > 0 ? `Offline · ${countText}` : 'Offline',
      title: isOnline ? 'The server cannot be reached' : 'You are offline',
      message:
        'Keep counting. Cases are saved on this device and sync when the connection is back.',
    };
  }
  if (pullFailure) {
    return {
      phase: 'blocked',
      label: 'Not syncing',
      title: 'Sync has stopped',
      message: `${BLOCKED_MESSAGES[pullFailure]} Your cases are safe on this device.`,
    };
  }
  if (pendingCount > 0) {
    return {
      phase: 'pending',
      label: `Pending ${countText}`,
      title: `${formatChangeCount(pendingCount)} to upload${isFullyLoaded ? '' : ' so far'}`,
      message: 'Everything is saved on this device. Cytally uploads while the app is open.',
    };
  }
  if (!isFullyLoaded || !hasPulled) {
    return {
      phase: 'checking',
      label: 'Checking…',
      title: 'Checking for changes',
      message: 'You can keep counting in the meantime.',
    };
  }
  return {
    phase: 'synced',
    label: 'Synced',
    title: 'Everything is synced',
    message: 'The cases in your account are up to date. Counts in progress stay on this device.',
  };
}
