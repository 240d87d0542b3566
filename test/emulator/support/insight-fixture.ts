import { MODEL_ANSWER } from '../../fixtures/chat-completions';
import { addCreditUser, createCreditServer } from './credit-server';

/** What `readLedger` returns for a new account before, during and after a failed insight. */
export const UNSPENT_LEDGER = ['monthly free 5'];
export const SPENT_LEDGER = [...UNSPENT_LEDGER, 'spend free -1'];
export const REFUNDED_LEDGER = [...SPENT_LEDGER, 'refund free 1'];

/** Each function settles the model call, and returns the response of `generateInsight`. */
interface BlockedRun {
  resolveModel(): Promise<unknown>;
  rejectModel(): Promise<unknown>;
}

/** A new account with one uploaded case, and the request for an insight on that case. */
export async function createInsightFixture() {
  const server = createCreditServer();
  const user = await addCreditUser(server);
  const request = await user.uploadCase();

  /** Resolves once the credit is spent and the model is called. The model then waits for the test. */
  function startBlockedRun(): Promise<BlockedRun> {
    return new Promise((resolve, reject) => {
      server.model.generateAnswer.mockImplementationOnce(
        () =>
          new Promise((resolveAnswer, rejectAnswer) => {
            resolve({
              resolveModel() {
                resolveAnswer(MODEL_ANSWER);
                return response;
              },
              rejectModel() {
                rejectAnswer(new Error('The model is unavailable'));
                return response;
              },
            });
          }),
      );
      const response = user.generateInsight(request);
      response.catch(reject);
    });
  }

  return { server, user, request, startBlockedRun };
}
