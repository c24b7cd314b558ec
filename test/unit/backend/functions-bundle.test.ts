import { build } from 'esbuild';

import { createTemporaryDirectory } from '@test/support/temporary-directory';

import { getBundleOptions } from '../../../scripts/functions-bundle';

test('the deployed bundle contains no file from dev/ or test/', async () => {
  const { metafile } = await build({
    ...getBundleOptions(createTemporaryDirectory()),
    metafile: true,
  });

  const inputPaths = Object.keys(metafile.inputs);

  expect(inputPaths).toContain('functions/src/index.ts');
  expect(inputPaths.filter((path) => /^(dev|test)\//.test(path))).toEqual([]);
});
