import {resolvePath} from '../project';
import {findBundleProblems} from './bundle';

const bundle = {platform: 'ios', byteCount: 6_500_000, sourcePaths: []};

test('accepts bytecode at the limit', () => {
  expect(findBundleProblems(bundle)).toEqual([]);
});

test('rejects bytecode above the limit', () => {
  expect(findBundleProblems({...bundle, byteCount: 6_500_001})).toEqual([
    expect.stringContaining('6500001 bytes'),
  ]);
});

test('rejects a source from dev/', () => {
  const sourcePaths = [resolvePath('dev/fakes/camera.tsx')];

  expect(findBundleProblems({...bundle, sourcePaths})).toEqual([
    expect.stringContaining('camera.tsx'),
  ]);
});

test("accepts a library's own dev directory", () => {
  const sourcePaths = [resolvePath('node_modules/library/dev/index.js')];

  expect(findBundleProblems({...bundle, sourcePaths})).toEqual([]);
});
