import { createAccountFunctions } from './accounts/account-functions';
import { createCreditFunctions } from './credits/credit-functions';
import type { Dependencies } from './dependencies';
import { createInsightFunctions } from './insights/insight-functions';

/** Each key is the name of a deployed function. */
export function createFunctions(dependencies: Dependencies) {
  return {
    ...createAccountFunctions(dependencies),
    ...createCreditFunctions(dependencies),
    ...createInsightFunctions(dependencies),
  };
}
