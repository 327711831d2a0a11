import {once} from 'node:events';
import http from 'node:http';
import {createInterface} from 'node:readline';
import type {ApiClient} from '../../../dev/client/ApiClient';

/** Opens /events on a keep-alive connection that only the server closes, as a proxy does. */
export async function openEventStream(client: ApiClient) {
  const request = http.get(`${client.baseUrl}/events`, {
    agent: new http.Agent({keepAlive: true}),
    headers: {
      accept: 'text/event-stream',
      authorization: `Bearer ${client.tokens.accessToken}`,
    },
  });
  const [response] = await once(request, 'response');
  const stream = {
    status: response.statusCode,
    eventNames: [] as string[],
    isClosed: false,
  };
  const markClosed = () => (stream.isClosed = true);
  createInterface(response)
    .on('line', line => {
      if (line.startsWith('event: ')) {
        stream.eventNames.push(line.slice('event: '.length));
      }
    })
    .on('close', markClosed)
    .on('error', markClosed);
  request.on('error', markClosed);
  return stream;
}
