import { request as http, type IncomingHttpHeaders } from 'node:http';
import { request as https, type RequestOptions } from 'node:https';
import { buffer } from 'node:stream/consumers';

export interface RawAnswer {
  status: number;
  headers: IncomingHttpHeaders;
  text: string;
}

/** Sends what `fetch` would tidy or forbid, such as a Host header or `..` in a path, and decodes nothing. */
export function rawRequest(url: string, path: string, options: RequestOptions = {}, body?: string | Buffer) {
  return new Promise<RawAnswer>((resolve, reject) => {
    const send = url.startsWith('https') ? https : http;
    const request = send(url, { path, agent: false, ...options }, (response) => {
      buffer(response).then(
        (bytes) =>
          resolve({ status: response.statusCode!, headers: response.headers, text: bytes.toString() }),
        reject,
      );
    });
    request.on('error', reject).end(body);
  });
}
