export const onlyPureImports = {
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        {
          regex: '^(node:|react|expo|@expo|@react|@devotional/(client|server|mobile|editor))',
          message: 'The domain and the client run anywhere: what a device offers is passed in.',
        },
      ],
    },
  ],
};

const ownFeature = (type) => [type, { name: '${from.name}' }];

export const importBoundaries = {
  settings: {
    'boundaries/dependency-nodes': ['import', 'dynamic-import', 'export'],
    'boundaries/elements': [
      { type: 'feature', pattern: 'apps/mobile/src/features/*', capture: ['name'] },
      ...['app', 'shared', 'ui', 'platform'].map((type) => ({ type, pattern: `apps/mobile/src/${type}` })),
      { type: 'server-feature', pattern: 'apps/server/src/features/*', capture: ['name'] },
      { type: 'server-base', pattern: 'apps/server/src/{db,http}' },
    ],
  },
  rules: {
    'boundaries/element-types': [
      'error',
      {
        default: 'disallow',
        rules: [
          { from: 'app', allow: ['feature', 'shared', 'ui', 'platform'] },
          { from: 'feature', allow: [ownFeature('feature'), 'shared', 'ui', 'platform'] },
          { from: 'shared', allow: ['ui', 'platform'] },
          { from: 'ui', allow: ['platform'] },
          { from: 'server-feature', allow: [ownFeature('server-feature'), 'server-base'] },
          { from: 'server-feature', allow: ['server-feature'], importKind: 'type' },
          { from: 'server-base', allow: ['server-base'] },
        ],
      },
    ],
  },
};
