import { INSIGHT_TIMEOUTS_MS } from '@cytally/domain';
import { APIError, OpenAI } from 'openai';
import * as z from 'zod';
import { InsightModelError, type InsightModel } from '../insights/insight-model';
import { buildInstructions } from '../insights/prompt';

export const modelSettingsSchema = z.object({
  /** The address that `/chat/completions` is appended to. */
  baseUrl: z.url({ protocol: /^https$/ }),
  model: z.string().min(1),
  apiKey: z.string().min(1),
});

/** Without the length limits of `insightSectionsSchema`, which not every vendor's strict mode accepts. */
const ANSWER_JSON_SCHEMA = {
  type: 'object',
  properties: {
    summary: { type: 'string' },
    interpretations: { type: 'array', items: { type: 'string' } },
    followUps: { type: 'array', items: { type: 'string' } },
  },
  required: ['summary', 'interpretations', 'followUps'],
  additionalProperties: false,
};

const choiceSchema = z.object({
  finish_reason: z.string(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

function parseAnswer(response: unknown): unknown {
  const completion = completionSchema.safeParse(response);
  if (!completion.success) {
    throw new InsightModelError('malformed_answer', 'The response is not a chat completion');
  }
  const [{ finish_reason: finishReason, message }] = completion.data.choices;
  if (message.refusal || finishReason === 'content_filter') {
    throw new InsightModelError('model_refusal', `Refused with finish_reason "${finishReason}"`);
  }
  if (finishReason !== 'stop') {
    throw new InsightModelError('malformed_answer', `finish_reason is "${finishReason}"`);
  }
  try {
    return JSON.parse(message.content ?? '');
  } catch {
    throw new InsightModelError('malformed_answer', 'message.content is not JSON');
  }
}

function throwRequestError(error: unknown): never {
  const status = error instanceof APIError ? error.status : undefined;
  throw new InsightModelError(
    'model_error',
    status ? `The model API answered HTTP ${status}` : 'The model API gave no readable response',
  );
}

export function createChatCompletionsModel({
  baseUrl,
  model,
  apiKey,
}: z.infer<typeof modelSettingsSchema>): InsightModel {
  // The client waits out a Retry-After without watching the abort signal, so a retry could outlast
  // the timeout. A failure is refunded instead, and the user can try again.
  const client = new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 0 });
  return {
    name: model,
    timeoutMs: INSIGHT_TIMEOUTS_MS.model,
    async generateAnswer(input, signal) {
      const response = await client.chat.completions
        .create(
          {
            model,
            messages: [
              { role: 'system', content: buildInstructions(input) },
              { role: 'user', content: JSON.stringify(input) },
            ],
            response_format: {
              type: 'json_schema',
              json_schema: { name: 'insight', strict: true, schema: ANSWER_JSON_SCHEMA },
            },
          },
          { signal },
        )
        .catch(throwRequestError);
      return parseAnswer(response);
    },
  };
}
