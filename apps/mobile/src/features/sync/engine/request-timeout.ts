import { CaseRemoteError } from '@/services/case-remote';

const REQUEST_TIMEOUT_MS = 30_000;

/** Firestore Lite has no timeout and cannot cancel, so `request` may still complete afterwards. */
export function limitRequestTime<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new CaseRemoteError('unreachable')), REQUEST_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
