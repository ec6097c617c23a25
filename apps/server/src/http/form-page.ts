import formBody from '@fastify/formbody';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { App } from './app-type';
import { HttpError, refuse } from './errors';

/** All of a page's words are our own and are trusted as HTML. Nothing that a visitor sent is shown back. */
export interface FormPage<Schema extends z.ZodType> {
  url: string;
  title: string;
  paragraphs: string[];
  fields: { name: string; label: string; attributes: string }[];
  button: string;
  schema: Schema;
  /** Does the work, and returns what to tell the visitor. */
  submit: (values: z.output<Schema>, request: FastifyRequest) => Promise<string>;
}

const STYLE = `
:root { color-scheme: light dark; font: 1.0625rem/1.5 system-ui, sans-serif }
body { max-width: 28rem; margin: 0 auto; padding: 3rem 1.25rem }
h1 { font: 600 1.75rem/1.2 Georgia, serif }
label { display: block; margin-top: 1.25rem; font-weight: 600 }
input, button { box-sizing: border-box; width: 100%; min-height: 3rem; font: inherit; border-radius: .375rem }
input { margin-top: .25rem; padding: 0 .75rem; border: 1px solid GrayText }
button { margin-top: 1.75rem; border: 0; background: CanvasText; color: Canvas; font-weight: 600 }
[role=alert] { padding-left: .75rem; border-left: .25rem solid #d4493b; font-weight: 600 }`;

function sendPage(reply: FastifyReply, title: string, main: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
</head>
<body><main><h1>${title}</h1>${main}</main></body>
</html>`);
}

/** A page that needs no script and no app. It posts to its own address, whose query it receives too. */
export async function serveFormPage<Schema extends z.ZodType>(
  app: App,
  page: FormPage<Schema>,
): Promise<void> {
  const form = (alert = ''): string =>
    [
      ...page.paragraphs.map((paragraph) => `<p>${paragraph}</p>`),
      alert && `<p role="alert">${alert}</p>`,
      '<form method="post">',
      ...page.fields.map(
        ({ name, label, attributes }) =>
          `<label for="${name}">${label}</label><input id="${name}" name="${name}" required ${attributes}>`,
      ),
      `<button>${page.button}</button></form>`,
    ].join('\n');

  await app.register(async (scope: App) => {
    await scope.register(formBody);
    scope.setErrorHandler((error: FastifyError, request, reply) => {
      const { message } = refuse(error, request, reply);
      return sendPage(reply, page.title, form(message.replaceAll('&', '&amp;').replaceAll('<', '&lt;')));
    });
    const options = {
      config: { access: 'public', rateLimit: { max: 300 } },
      schema: { hide: true },
    } as const;
    scope.get(page.url, options, (_request, reply) => sendPage(reply, page.title, form()));
    scope.post(page.url, options, async (request, reply) => {
      const values = page.schema.safeParse({ ...(request.query as object), ...(request.body as object) });
      if (!values.success) throw new HttpError(400, 'invalid_request', values.error.issues[0]?.message ?? '');
      return sendPage(reply, page.title, `<p role="status">${await page.submit(values.data, request)}</p>`);
    });
  });
}
