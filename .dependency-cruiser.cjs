const DOMAIN = 'supabase/functions/_shared/domain/';

// Top to bottom. A layer imports only from itself and from those below it.
const LAYERS = [
  'app/',
  'components/(?!connected/|design/)',
  'components/connected/',
  'components/design/',
  '(hooks|contexts)/',
  'lib/',
  'constants/',
  DOMAIN,
];

const rule = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    ...LAYERS.slice(1).map((layer, index) =>
      rule(
        `layer-${index + 1}-imports-downward`,
        { path: `^${layer}` },
        { path: LAYERS.slice(0, index + 1).map((above) => `^${above}`) },
      ),
    ),
    rule(
      'features-stay-apart',
      { path: '^components/([^/]+)/' },
      { path: '^components/', pathNot: '^components/($1|connected|design)/' },
    ),
    rule(
      'design-system-knows-no-data',
      { path: '^components/design/' },
      { path: '^(contexts/|lib/(api|reads))', reachable: true },
    ),
    rule('lib-has-no-react', { path: '^lib/' }, { path: '^node_modules/(@types/)?react/' }),
    rule(
      'services-go-through-lib',
      { path: '^(app|components|hooks|contexts|constants)/' },
      {
        path: '^node_modules/(@supabase|@sentry|@react-native-async-storage|@react-native-community/netinfo|expo-notifications)/',
      },
    ),
    rule('domain-is-pure', { path: `^${DOMAIN}` }, { pathNot: [`^${DOMAIN}`, '^node_modules/(zod|date-fns)/'] }),
    rule(
      'server-stays-on-the-server',
      { pathNot: '^supabase/' },
      {
        path: `^supabase/functions/_shared/(server/|domain/decide/|domain/commands)`,
        dependencyTypesNot: ['type-only'],
      },
    ),
    rule('nothing-ships-dev', { pathNot: '^(dev|tests)/' }, { path: '^(dev|tests)/' }),
    rule('no-cycles', {}, { circular: true }),
    rule('everything-resolves', {}, { couldNotResolve: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
