import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';

// Checks the phone builds as far as is possible without the Android and iOS SDKs.

const OUTPUT_DIRECTORY = 'build/release';
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|test|e2e|bench)\/|^src\/.*(__tests__|\.stories\.)|node_modules\/(@?storybook|react-native-web)\//;
const HERMES_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

interface Bundle {
  name: string;
  platform: 'android' | 'ios';
  entryFile: string;
}

// The bundles of one platform share Metro's transform cache, so they are built in turn.
const BUNDLES_BY_PLATFORM: Bundle[][] = [
  [
    { name: 'android', platform: 'android', entryFile: 'index.js' },
    { name: 'wear', platform: 'android', entryFile: 'index.wear.js' },
  ],
  [{ name: 'ios', platform: 'ios', entryFile: 'index.js' }],
];

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<string, unknown> }>;
}

async function runCommand(command: string, args: string[]): Promise<string> {
  const { stdout, stderr } = await promisify(execFile)(command, args, {
    maxBuffer: Infinity,
  });
  process.stderr.write(stderr);
  return stdout;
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

async function checkBundle({ name, platform, entryFile }: Bundle) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${name}.bundle`);
  await runCommand('react-native', [
    'bundle',
    '--dev=false',
    // As in the native builds: Hermes compiles the bundle, so it is not minified.
    '--minify=false',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${join(OUTPUT_DIRECTORY, name)}`,
  ]);
  assertNoDevelopmentSources(`${bundlePath}.map`);
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;
  await runCommand(compilerPath, [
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

async function checkAutolinking() {
  const config: AutolinkingConfig = JSON.parse(
    await runCommand('react-native', ['config']),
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

async function checkCodegen() {
  await runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${join(OUTPUT_DIRECTORY, 'codegen')}`,
  ]);
  console.log('codegen: the native interfaces were generated');
}

async function checkBundles(bundles: Bundle[]) {
  for (const bundle of bundles) {
    await checkBundle(bundle);
  }
}

async function checkRelease() {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await checkAutolinking();
  await checkCodegen();
  await Promise.all(BUNDLES_BY_PLATFORM.map(checkBundles));
}

checkRelease().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
