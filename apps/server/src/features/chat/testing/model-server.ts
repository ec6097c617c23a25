import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

export type Behaviour = 'hang' | number | { content: string | null; refusal?: string; finish?: string };

/** Stands in for a hosted model, on loopback. */
export async function startModelServer() {
  const model = {
    behaviour: { content: 'God is love, as 1 John 4:8 says.' } as Behaviour,
    requests: [] as { messages: { role: string; content: string }[] }[],
  };
  const server = createServer(async (request, response) => {
    model.requests.push(await json(request));
    const { behaviour } = model;
    if (behaviour === 'hang') return;
    response.writeHead(typeof behaviour === 'number' ? behaviour : 200, {
      'content-type': 'application/json',
    });
    if (typeof behaviour === 'number') return response.end('{"error":{"message":"No."}}');
    const { finish = 'stop', ...message } = behaviour;
    response.end(
      JSON.stringify({
        choices: [{ index: 0, message: { role: 'assistant', ...message }, finish_reason: finish }],
      }),
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return Object.assign(model, {
    env: {
      CHAT_BASE_URL: `http://127.0.0.1:${server.address().port}/v1`,
      CHAT_MODEL: 'test',
      CHAT_PROVIDER: 'Example AI',
    },
    stop: () => server.close().closeAllConnections(),
  });
}
