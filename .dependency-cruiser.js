/** A workspace may import from these others, and from nothing else in the repository. */
const MAY_IMPORT = {
  'packages/contract': [],
  'packages/studio': ['packages/contract'],
  'apps/server': ['packages/studio', 'packages/contract'],
  'apps/mobile': ['packages/contract'],
};

/** @type {import('dependency-cruiser').IConfiguration} */
export default {
  forbidden: [
    { name: 'no-cycle-between-files', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-cycle-between-folders',
      severity: 'error',
      scope: 'folder',
      from: { path: '^(apps|packages)/[^/]+/src/' },
      to: { circular: true },
    },
    {
      // The rule for folders does not see a cycle that passes through a file at the top of `src`.
      name: 'context-is-above-its-parts',
      severity: 'error',
      from: { path: '^apps/server/src/(config|database|queue|studio|catalog)/' },
      to: { path: '^apps/server/src/context.ts' },
    },
    ...Object.entries(MAY_IMPORT).map(([workspace, others]) => ({
      name: `direction-of-${workspace}`,
      severity: 'error',
      from: { path: `^${workspace}/(src|app)/` },
      to: { pathNot: [workspace, ...others].map((folder) => `^${folder}/`) },
    })),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    includeOnly: '^(apps|packages|bench|e2e|eval|scripts)/',
    exclude: '(^|/)(node_modules|dist|\\.expo|ios|android)/',
    // Imports of types count too.
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
