import { errorReplySchema } from '@devotional/domain';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { App } from './app-type';

const SECURITY = { member: [{ token: [] }], optional: [{ token: [] }, {}], public: [] };

export async function describeApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Bible devotional and habit API', version: '1.0.0' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) =>
      jsonSchemaTransform({
        ...document,
        schema: {
          ...document.schema,
          security: SECURITY[document.route.config?.access ?? 'member'] as Record<string, string[]>[],
          response: { ...(document.schema?.response as object), default: errorReplySchema },
        },
      }),
  });
  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, async () =>
    app.swagger(),
  );
}
