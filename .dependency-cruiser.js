/** Each layer may import only the layers after it. */
const LAYERS = ['screens', 'components', 'hooks', 'store', 'utils'];

const forbidImports = (name, from, to) => ({ name, severity: 'error', from, to });

const layerRules = LAYERS.slice(1).map((layer) => {
  const higherLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  return forbidImports(
    `${layer}-imports-no-higher-layer`,
    { path: `^src/${layer}/` },
    { path: `^src/(${higherLayers.join('|')})/` },
  );
});

module.exports = {
  forbidden: [
    ...layerRules,
    forbidImports(
      'thermal-imports-nothing',
      { path: '^src/utils/thermal/' },
      { pathNot: '^src/utils/thermal/' },
    ),
    forbidImports(
      'only-entry-points-import-adapters',
      { path: '^(src/|App)', pathNot: '^src/utils/adapters/' },
      { path: '^(src/utils/adapters|modules)/' },
    ),
    forbidImports(
      'stores-and-utils-import-no-react',
      { path: '^src/(store|utils)/' },
      { path: '^node_modules/(@types/)?react/' },
    ),
    forbidImports(
      'shipped-code-imports-no-tooling',
      { path: '^(src/|modules/|server/|plugins/|App|index)' },
      { path: '^(dev|test|bench)/' },
    ),
    forbidImports('server-imports-no-app-code', { path: '^server/' }, { path: '^(src|modules)/' }),
    forbidImports('app-imports-no-server-code', { path: '^(src/|App|index)' }, { path: '^server/' }),
    forbidImports(
      'no-runtime-cycles',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
  ],
  options: {
    tsPreCompilationDeps: true,
    doNotFollow: { path: 'node_modules' },
  },
};
