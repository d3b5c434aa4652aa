import { readFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';

const PLATFORMS = ['ios', 'android'];

// A source map gives each path from the project's root.
const ENTRY = '/index.ts';
const NOT_FOR_PHONES = /^\/(dev|test|e2e|bench|tools)\//;

function sourcesOf(exportDir: string, platform: string): string[] {
  return globSync(`_expo/static/js/${platform}/*.map`, { cwd: exportDir, absolute: true })
    .flatMap((file): string[] => JSON.parse(readFileSync(file, 'utf8')).sources)
    .map((source) => source.replaceAll('\\', '/'));
}

/** What is wrong with the bundles that `expo export --source-maps` wrote to this folder. */
export function bundleFaults(exportDir: string): string[] {
  return PLATFORMS.flatMap((platform) => {
    const sources = sourcesOf(exportDir, platform);
    // Or a missing map, or paths of another form, would pass unread.
    if (!sources.includes(ENTRY)) return `No ${platform} source map lists ${ENTRY}.`;
    return sources
      .filter((source) => NOT_FOR_PHONES.test(source))
      .map((source) => `The ${platform} bundle contains ${source}.`);
  });
}
