import { onCall } from 'firebase-functions/https';
import type { Dependencies } from '../dependencies';
import { getAccountStatus } from './account-status';

export function createAccountFunctions(dependencies: Dependencies) {
  return {
    getAccountStatus: onCall(({ data }) => getAccountStatus(dependencies, data)),
  };
}
