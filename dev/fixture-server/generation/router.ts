import { Router } from 'express';

import type { FixtureEnvironment } from '../environment';
import { BRIEF_WRITERS } from './briefWriters';
import { writeSituationReport } from './reportWriter';
import { restateFacts, type Writer } from './writer';

const WRITERS: Record<string, Writer> = {
  ...BRIEF_WRITERS,
  situation_report: writeSituationReport,
};

/** A chat-completions server that writes cited text from the facts in the request, by rule. */
export function createGenerationRouter(environment: FixtureEnvironment): Router {
  return Router().post('/v1/chat/completions', (request, response) => {
    const { model, messages, response_format: responseFormat } = request.body;
    const { name, schema } = responseFormat.json_schema;
    const facts = Object.entries<string>(JSON.parse(messages.at(-1).content)).map(
      ([number, text]) => ({ number: Number(number), text: text.replace(/\s+/g, ' ') }),
    );
    const content = JSON.stringify((WRITERS[name] ?? restateFacts)(facts, schema.required));
    response.json({
      id: 'chatcmpl-fixture',
      object: 'chat.completion',
      created: Math.floor(environment.getNow() / 1000),
      model,
      choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }],
    });
  });
}
