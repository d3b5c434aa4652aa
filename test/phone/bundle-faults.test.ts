import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { bundleFaults } from '../../tools/release/bundle-faults';

const APP = ['/index.ts', '/src/App.tsx', '/node_modules/some-library/dev/index.js'];

function faultsOf(bundles) {
  const exportDir = fs.mkdtempSync(path.join(tmpdir(), 'wingseed-export-'));
  for (const [platform, sources] of Object.entries(bundles)) {
    const folder = path.join(exportDir, '_expo/static/js', platform);
    fs.mkdirSync(folder, { recursive: true });
    fs.writeFileSync(path.join(folder, 'index.js.map'), JSON.stringify({ sources }));
  }
  const faults = bundleFaults(exportDir);
  fs.rmSync(exportDir, { recursive: true });
  return faults;
}

test('bundles of the app and its libraries pass', () => {
  expect(faultsOf({ ios: APP, android: APP })).toEqual([]);
});

test.each(['dev', 'test', 'e2e', 'bench', 'tools'])('a file from %s/ is named', (folder) => {
  expect(faultsOf({ ios: APP, android: [...APP, `/${folder}/extra.ts`] })).toEqual([
    `The android bundle contains /${folder}/extra.ts.`,
  ]);
});

test('a bundle with no source map does not pass', () => {
  expect(faultsOf({ android: APP })).toEqual(['No ios source map lists /index.ts.']);
});
