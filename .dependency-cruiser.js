const tests = '\\.test\\.tsx?$|/testing/';
const BASE_LAYERS = 'api|db|errors|locales|ports|styles';
const rule = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: tests },
  to,
});

module.exports = {
  forbidden: [
    rule('core-stands-alone', '^core/', {
      path: '^(app|phone|backend|scripts)/|node_modules/(react|expo)',
    }),
    rule('core-does-no-io', '^core/', { dependencyTypes: ['core'] }),
    rule('app-imports-only-core', '^app/', { path: '^(phone|backend|scripts)/' }),
    rule('backend-imports-only-core', '^backend/', { path: '^(app|phone|scripts)/' }),
    rule('phone-imports-only-app', '^phone/', { path: '^(backend|scripts)/' }),
    rule('only-tests-import-dev', '^(core|app|phone|backend|scripts)/', {
      path: '^(dev|tests)/|^(core|app|phone|backend)/.*/testing/',
    }),
    rule('pages-are-private', '^app/src/pages/([^/]+)/', {
      path: '^app/src/pages/',
      pathNot: '^app/src/pages/$1/',
    }),
    rule('only-navigation-imports-pages', '^app/src/(?!pages|navigation)', {
      path: '^app/src/pages/',
    }),
    rule('features-know-no-navigator', '^app/src/features/', {
      path: '^app/src/navigation/',
      pathNot: '/(params|routeResults|useNavigator)\\.ts$',
    }),
    // The runtime holds every feature, so importing it is importing them.
    rule('lower-layers-know-no-feature', `^app/src/(components|hooks|${BASE_LAYERS})/`, {
      path: '^app/src/(features|navigation|runtime)/',
    }),
    rule('base-layers-know-no-component', `^app/src/(${BASE_LAYERS})/`, {
      path: '^app/src/(components|hooks)/',
    }),
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(phone|dev/app|tests/[^/]+/[^/]+)/(dist|\\.expo)/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
