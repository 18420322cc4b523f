// Usage: check-bundle-contents.js <output_directory> <platform>
// Fails when a release bundle is too large, contains a file from dev/, or imports a
// native library that autolinking does not link.
const assert = require('node:assert/strict');
const { existsSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const MAX_BYTECODE_BYTES = 7_000_000;

const [outputDirectory, platform] = process.argv.slice(2);

function readOutput(suffix) {
  return JSON.parse(
    readFileSync(path.join(outputDirectory, platform + suffix), 'utf8'),
  );
}

const { size } = statSync(path.join(outputDirectory, `${platform}.bundle.hbc`));
console.log(`The ${platform} Hermes bundle has ${size} bytes.`);
assert.ok(
  size < MAX_BYTECODE_BYTES,
  `The ${platform} bundle exceeds MAX_BYTECODE_BYTES ${MAX_BYTECODE_BYTES}`,
);

const sourcePaths = readOutput('.bundle.map').sources.map(source =>
  source.replace(process.cwd(), '').replace(/^\//, ''),
);
assert.ok(
  sourcePaths.includes('src/App.tsx'),
  `The ${platform} source map lacks src/App.tsx`,
);
assert.deepEqual(
  sourcePaths.filter(sourcePath => sourcePath.startsWith('dev/')),
  [],
  `The ${platform} bundle contains files from dev/`,
);

const linkedPackages = new Set([
  'react-native',
  ...Object.keys(readOutput('-libraries.json').dependencies),
  ...readOutput('-expo-modules.json').modules.map(
    ({ packageName }) => packageName,
  ),
]);
const bundledPackages = new Set(
  sourcePaths.flatMap(
    sourcePath =>
      /^node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath)?.[1] ?? [],
  ),
);
assert.deepEqual(
  [...bundledPackages].filter(
    name =>
      existsSync(path.join('node_modules', name, platform)) &&
      !linkedPackages.has(name),
  ),
  [],
  `The ${platform} bundle imports native libraries that autolinking does not link`,
);
