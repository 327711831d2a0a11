// Each list runs from the highest layer to the lowest. A layer imports only from those after it.
const SERVER_LAYERS = [
  '[^/]+\\.ts$',
  'modules/(overviews|approvals|deletion|smsAlerts|support)/',
  'modules/',
  'core/',
  '(http|jobs)/',
  '(gateways|database)/',
];
const APP_LAYERS = [
  'navigation/',
  'screens/',
  'components/',
  'hooks/',
  'state/',
  '(routes|forms)/',
  '(presentation|context)/',
  'services/',
  '(i18n|theme)/',
  'utils/',
];

const COMMON_LAYERS = ['rules/', 'schemas/', 'i18n/', 'values/'];

function buildLayerRules(name, rootDirectory, layers) {
  const patterns = layers.map(layer => `^${rootDirectory}/${layer}`);
  return patterns.slice(1).map((pattern, index) => {
    const higherPatterns = patterns.slice(0, index + 1);
    return {
      name,
      from: {path: pattern, pathNot: higherPatterns},
      to: {path: higherPatterns},
    };
  });
}

const RULES = [
  ...buildLayerRules('server-layers', 'server/src', SERVER_LAYERS),
  ...buildLayerRules('app-layers', 'src', APP_LAYERS),
  ...buildLayerRules('common-layers', 'common/src', COMMON_LAYERS),
  {
    name: 'utils-know-no-domain',
    from: {path: '^src/utils/'},
    to: {path: '^common/'},
  },
  {name: 'no-file-cycle', from: {}, to: {circular: true}},
  {name: 'no-directory-cycle', scope: 'folder', from: {}, to: {circular: true}},
];

module.exports = {
  forbidden: RULES.map(rule => ({...rule, severity: 'error'})),
  options: {
    exclude: 'node_modules|\\.test\\.tsx?$',
    // Type imports count too.
    tsPreCompilationDeps: true,
  },
};
