import { createAccountFunctions } from './accounts/account-functions';
import type { Dependencies } from './dependencies';

/** Each key is the name of a deployed function. */
export function createFunctions(dependencies: Dependencies) {
  return {
    ...createAccountFunctions(dependencies),
  };
}
