import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type OutgoingHttpHeaders,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export const API_KEY = 'mock-api-key-7f3a';

/** The example reply of the product specification. */
export const FLIGHT_OUTPUT = {
  title: 'Flight to Lisbon',
  category: 'travel',
  summary: 'Booking confirmation',
  keyPoints: ['Gate B12'],
  events: [
    {
      title: 'TP 205',
      start: '2025-06-03T09:40:00',
      end: null,
      allDay: false,
      location: 'Gate B12',
    },
  ],
  tasks: [{ text: 'Check in online', due: null }],
};

/** A chat-completions request that the mock has received and not yet answered. */
export class ModelCall {
  /** Resolves when the response has been sent, or when the relay aborts the call. */
  readonly closed: Promise<unknown>;

  constructor(
    readonly request: IncomingMessage,
    readonly rawBody: Buffer,
    readonly response: ServerResponse,
  ) {
    this.closed = once(response, 'close');
  }

  get body() {
    return JSON.parse(this.rawBody.toString());
  }

  sendJson(statusCode: number, body: unknown, headers?: OutgoingHttpHeaders) {
    this.response
      .writeHead(statusCode, { 'content-type': 'application/json', ...headers })
      .end(JSON.stringify(body));
  }

  sendMessage(message: object, finishReason = 'stop') {
    this.sendJson(200, {
      id: 'chatcmpl-mock',
      object: 'chat.completion',
      choices: [
        {
          index: 0,
          finish_reason: finishReason,
          message: {
            role: 'assistant',
            content: null,
            refusal: null,
            ...message,
          },
        },
      ],
    });
  }

  sendOutput(output: object = FLIGHT_OUTPUT) {
    this.sendMessage({ content: JSON.stringify(output) });
  }
}

/** Starts an OpenAI-compatible endpoint on loopback. `environment` configures a relay to use it. */
export async function startMockModel(handleCall: (call: ModelCall) => void) {
  const server = createServer((request, response) => {
    buffer(request).then(
      body => handleCall(new ModelCall(request, body, response)),
      () => response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    environment: {
      MODEL_BASE_URL: `http://127.0.0.1:${port}/v1`,
      MODEL_API_KEY: API_KEY,
      MODEL_STANDARD: 'mock-standard',
      MODEL_FAST: 'mock-fast',
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
