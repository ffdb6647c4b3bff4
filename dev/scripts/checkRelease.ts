import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join, relative } from 'node:path';

// Checks the phone builds as far as is possible without the Android and iOS SDKs.

const OUTPUT_DIRECTORY = 'build/release';
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|test|e2e|bench)\/|^src\/.*(__tests__|\.stories\.)|node_modules\/(@?storybook|react-native-web)\//;
const HERMES_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

const BUNDLES = [
  { name: 'android', platform: 'android', entryFile: 'index.js' },
  { name: 'ios', platform: 'ios', entryFile: 'index.js' },
  { name: 'wear', platform: 'android', entryFile: 'index.wear.js' },
];

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<string, unknown> }>;
}

function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: Infinity,
  });
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function assertNoDevelopmentSources(sourceMapPath: string) {
  const developmentSources = readJson<{ sources: string[] }>(sourceMapPath)
    .sources.map(source => relative('.', source))
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development files:\n${developmentSources.join('\n')}`,
    );
  }
}

function checkBundle({ name, platform, entryFile }: (typeof BUNDLES)[number]) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${name}.bundle`);
  runCommand('react-native', [
    'bundle',
    '--dev=false',
    // As in the native builds: Hermes compiles the bundle, so it is not minified.
    '--minify=false',
    // Metro's default is one worker on a 2-core machine.
    `--max-workers=${availableParallelism()}`,
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${join(OUTPUT_DIRECTORY, name)}`,
  ]);
  assertNoDevelopmentSources(`${bundlePath}.map`);
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;
  runCommand(compilerPath, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(
    `${name}: ${(statSync(`${bundlePath}.hbc`).size / 1e6).toFixed(1)} MB of Hermes bytecode`,
  );
}

function checkAutolinking() {
  const config: AutolinkingConfig = JSON.parse(
    runCommand('react-native', ['config']),
  );
  for (const platform of ['android', 'ios']) {
    const linkedCount = Object.values(config.dependencies).filter(
      ({ platforms }) => platforms[platform],
    ).length;
    if (linkedCount === 0) {
      throw new Error(`Autolinking found no native library for ${platform}`);
    }
    console.log(`${platform}: ${linkedCount} native libraries are autolinked`);
  }
}

function checkCodegen() {
  runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${join(OUTPUT_DIRECTORY, 'codegen')}`,
  ]);
  console.log('codegen: the native interfaces were generated');
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
checkCodegen();
BUNDLES.forEach(checkBundle);
