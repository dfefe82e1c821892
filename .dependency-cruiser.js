/** The app's layers. Each may import only those after it. */
const LAYERS = ['app', 'components/panels', 'components/domain', 'hooks', 'lib', 'core'];
const UI = 'components/ui';
const ENTRIES = '^(index|start)\\.';
const BESIDE_THE_APP = ['functions', 'scripts', 'markup-page'];

const folders = (...names) => `^(${names.join('|')})/`;
const packages = (...names) => `^node_modules/(${names.join('|')})/`;
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

const APP = [ENTRIES, folders('app', 'components', 'hooks', 'lib', 'constants')];

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('imports-resolve', {}, { couldNotResolve: true }),

    ...LAYERS.map((layer, depth) =>
      forbid(
        `${layer}-imports-only-lower-layers`,
        { path: folders(layer) },
        { path: [ENTRIES, folders(...LAYERS.slice(0, depth), ...BESIDE_THE_APP)] },
      ),
    ),
    forbid('lib-and-core-know-no-ui', { path: folders('lib', 'core') }, { path: folders(UI) }),
    forbid(
      'hooks-know-only-toasts',
      { path: folders('hooks') },
      { path: folders(UI), pathNot: `^${UI}/toasts\\.ts$` },
    ),
    forbid(
      'ui-knows-only-the-tokens',
      { path: folders(UI) },
      { pathNot: folders(UI, 'constants', 'node_modules') },
    ),
    forbid(
      'only-core-and-tokens-are-shared',
      { path: folders(...BESIDE_THE_APP) },
      { path: [ENTRIES, folders('app', 'components', 'hooks', 'lib')] },
    ),
    forbid(
      'core-is-pure',
      { path: folders('core') },
      { path: packages('@?react[^/]*', '@?expo[^/]*', '@?firebase[^/]*') },
    ),
    forbid(
      'only-lib-firebase-imports-firebase',
      { pathNot: folders('lib/firebase', 'types', 'dev', 'test') },
      { path: packages('@?firebase') },
    ),
    forbid(
      'server-sdks-stay-out-of-the-app',
      { path: APP },
      { path: packages('firebase-admin', 'firebase-functions') },
    ),
    forbid(
      'katex-ships-only-in-the-markup-page',
      { path: APP },
      { path: packages('katex'), reachable: true },
    ),
    forbid(
      'nothing-ships-from-dev-or-test',
      { pathNot: [folders('dev', 'test'), '^playwright\\.config\\.ts$'] },
      { path: folders('dev', 'test') },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: folders('dist', 'dev/dist', 'functions/dist', 'test-results') },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
