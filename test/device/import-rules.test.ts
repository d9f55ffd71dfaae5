import { spawnSync } from 'node:child_process';

import { REPOSITORY_DIRECTORY } from '../../dev/project-paths';

it('ESLint keeps native modules and React out of domain code', () => {
  const packageNames = [
    '@rnmapbox/maps',
    '@react-native-community/netinfo',
    'react',
  ];

  const { stdout } = spawnSync(
    process.execPath,
    [
      'node_modules/eslint/bin/eslint.js',
      '--stdin',
      '--stdin-filename=src/features/map/domain/sample.ts',
      '--format=json',
    ],
    {
      cwd: REPOSITORY_DIRECTORY,
      input: packageNames.map((name) => `import '${name}';\n`).join(''),
    }
  );

  const [{ messages }] = JSON.parse(stdout);
  const restrictedLines = messages
    .filter(({ ruleId }) => ruleId === 'no-restricted-imports')
    .map(({ line }) => line);
  expect(restrictedLines).toEqual([1, 2, 3]);
});
