import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import type { Dependencies } from '../dependencies';
import { requestDeletion } from './account-lifecycle';
import { getAccountStatus } from './account-status';
import { cleanUpAccounts } from './clean-up-accounts';
import { getClientIp, requestSignIn } from './request-sign-in';
import { verifyCode } from './verify-code';

const DELETION_TIMEOUT_SECONDS = 540;

export function createAccountFunctions(dependencies: Dependencies) {
  return {
    requestSignIn: onCall(({ data, rawRequest }) =>
      requestSignIn(dependencies, data, getClientIp(rawRequest.get('X-Forwarded-For'))),
    ),
    verifyCode: onCall(({ data }) => verifyCode(dependencies, data)),
    getAccountStatus: onCall(({ data }) => getAccountStatus(dependencies, data)),
    requestDeletion: onCall({ timeoutSeconds: DELETION_TIMEOUT_SECONDS }, (request) =>
      requestDeletion(dependencies, request),
    ),
    cleanUpAccounts: onSchedule(
      { schedule: 'every 1 hours', timeoutSeconds: DELETION_TIMEOUT_SECONDS },
      () => cleanUpAccounts(dependencies),
    ),
  };
}
