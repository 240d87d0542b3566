import { buildInsightInput } from '@cytally/domain';
import * as logger from 'firebase-functions/logger';
import { startLoopbackServer } from '@test/fakes/loopback-server';
import {
  buildCompletionReply,
  buildErrorReply,
  MODEL_ANSWER,
} from '@test/fixtures/chat-completions';
import { runModel } from '../../insights/insight-model';
import { createChatCompletionsModel } from '../chat-completions-model';

jest.mock('firebase-functions/logger');

const INPUT = buildInsightInput({ panel: 'std6', counts: { band: 70, lymphocyte: 30 } });

let server;
afterEach(() => server.stopServer());

async function runModelWithReply(reply, modelOverrides = {}) {
  server = await startLoopbackServer(() => reply);
  const settings = { baseUrl: `${server.url}/v1`, model: 'test-model', apiKey: 'test-key' };
  return runModel({ ...createChatCompletionsModel(settings), ...modelOverrides }, INPUT);
}

function buildAnswerReply(overrides) {
  return buildCompletionReply({ content: JSON.stringify({ ...MODEL_ANSWER, ...overrides }) });
}

it('returns the three sections of an answer', async () => {
  expect(await runModelWithReply(buildCompletionReply())).toEqual({
    status: 'done',
    ...MODEL_ANSWER,
  });
});

it('posts to the configured address with the API key', async () => {
  await runModelWithReply(buildCompletionReply());

  expect(server.requests).toMatchObject([
    { method: 'POST', path: '/v1/chat/completions', headers: { authorization: 'Bearer test-key' } },
  ]);
});

it('sends only the model name, the instructions, the input and a strict answer schema', async () => {
  await runModelWithReply(buildCompletionReply());

  expect(JSON.parse(server.requests[0].body)).toEqual({
    model: 'test-model',
    messages: [
      { role: 'system', content: expect.stringContaining('100 cells on a peripheral blood smear') },
      { role: 'user', content: JSON.stringify(INPUT) },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: {
        name: 'insight',
        strict: true,
        schema: expect.objectContaining({
          required: ['summary', 'interpretations', 'followUps'],
          additionalProperties: false,
        }),
      },
    },
  });
});

it.each([
  ['a refusal', 'model_refusal', buildCompletionReply({ content: null, refusal: 'I cannot.' })],
  ['a filtered answer', 'model_refusal', buildCompletionReply({ finishReason: 'content_filter' })],
  ['a truncated answer', 'malformed_answer', buildCompletionReply({ finishReason: 'length' })],
  ['prose', 'malformed_answer', buildCompletionReply({ content: 'Here is my answer.' })],
  ['no content', 'malformed_answer', buildCompletionReply({ content: null })],
  ['a blank summary', 'malformed_answer', buildAnswerReply({ summary: ' ' })],
  ['an empty section', 'malformed_answer', buildAnswerReply({ followUps: [] })],
  ['a missing section', 'malformed_answer', buildAnswerReply({ interpretations: undefined })],
  ['an oversized section', 'malformed_answer', buildAnswerReply({ summary: 'x'.repeat(2001) })],
  ['no choices', 'malformed_answer', { status: 200, body: { choices: [] } }],
  ['a page that is not JSON', 'malformed_answer', { status: 200, body: 'Welcome' }],
  ['a wrong key', 'model_error', buildErrorReply(401, 'invalid_api_key')],
  ['an unknown model', 'model_error', buildErrorReply(404, 'model_not_found')],
  ['a rate limit', 'model_error', buildErrorReply(429, 'rate_limit_exceeded')],
  ['a gateway error', 'model_error', { status: 502, body: 'Bad Gateway' }],
  ['a dropped connection', 'model_error', 'disconnect'],
])('reports %s as %s', async (_, failureReason, reply) => {
  expect(await runModelWithReply(reply)).toEqual({ status: 'failed', failureReason });
});

it('stops waiting at the timeout', async () => {
  expect(await runModelWithReply('no-response', { timeoutMs: 50 })).toEqual({
    status: 'failed',
    failureReason: 'model_timeout',
  });
});

it('logs the HTTP status of an error, but not its body, which can quote the key', async () => {
  await runModelWithReply(buildErrorReply(401, 'invalid_api_key', 'Incorrect API key: test-key'));

  expect(logger.error).toHaveBeenLastCalledWith('Insight generation failed', {
    failureReason: 'model_error',
    cause: 'The model API answered HTTP 401',
  });
});
