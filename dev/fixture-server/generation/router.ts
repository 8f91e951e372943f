import { Router } from 'express';

import type { FixtureEnvironment } from '../environment';
import { writeAnalysis } from './analysisWriter';
import { writeBrief } from './briefWriter';
import { writeSituationReport } from './reportWriter';
import type { Writer } from './writer';

const WRITERS: Record<string, Writer> = {
  analysis: writeAnalysis,
  brief: writeBrief,
  situation_report: writeSituationReport,
};

/** A chat-completions server that writes cited text from the facts in the request, by rule. */
export function createGenerationRouter(environment: FixtureEnvironment): Router {
  return Router().post('/v1/chat/completions', (request, response) => {
    const { model, messages, response_format: responseFormat } = request.body;
    const writeFields = WRITERS[responseFormat.json_schema.name]!;
    const facts = Object.entries<string>(JSON.parse(messages.at(-1).content)).map(
      ([number, text]) => ({ number: Number(number), text: text.replace(/\s+/g, ' ') }),
    );
    const content = JSON.stringify(writeFields(facts));
    response.json({
      id: 'chatcmpl-fixture',
      object: 'chat.completion',
      created: Math.floor(environment.getNow() / 1000),
      model,
      choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }],
    });
  });
}
