import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
const PROJECT_ROOT = path.resolve(__dirname, '..');
const EXPO_CLI = require.resolve('expo/bin/cli');
const AUTOLINKING_CLI = require.resolve('expo/bin/autolinking');
const CODEGEN_CLI =
  require.resolve('react-native/scripts/generate-codegen-artifacts.js');
// Source map paths start at the project root.
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//;

type Platform = (typeof PLATFORMS)[number];

type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> };

/** Throws on a nonzero exit code; the error holds stdout. */
function runScript(scriptPath: string, args: string[]): void {
  execFileSync(process.execPath, [scriptPath, ...args], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Returns the path of the production Hermes bundle. */
function exportBundle(platform: Platform, outputDirectory: string): string {
  runScript(EXPO_CLI, [
    'export',
    `--platform=${platform}`,
    `--output-dir=${outputDirectory}`,
    '--source-maps',
  ]);
  const { fileMetadata } = readJson<ExportMetadata>(
    path.join(outputDirectory, 'metadata.json'),
  );
  return path.join(outputDirectory, fileMetadata[platform].bundle);
}

function checkBundleSources(bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(
      `Unexpected source map paths: expected the source "${ENTRY_SOURCE}"`,
    );
  }
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The production bundle contains ${developmentSources.join(', ')}`,
    );
  }
}

function checkPlatform(platform: Platform, outputDirectory: string): void {
  const bundlePath = exportBundle(
    platform,
    path.join(outputDirectory, 'export'),
  );
  checkBundleSources(bundlePath);
  const megabyteCount = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(
    `${platform}: Hermes bundle of ${megabyteCount} MB, with nothing from dev/ or test/`,
  );

  for (const command of ['react-native-config', 'resolve', 'verify']) {
    runScript(AUTOLINKING_CLI, [command, `--platform=${platform}`]);
  }
  runScript(CODEGEN_CLI, [
    `--path=${PROJECT_ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(outputDirectory, 'codegen')}`,
    // Without it, React Native's own specs are written into node_modules.
    '--forceOutputPath',
  ]);
  console.log(`${platform}: autolinking and codegen passed`);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tuckaway-'));
try {
  for (const platform of PLATFORMS) {
    checkPlatform(platform, path.join(temporaryDirectory, platform));
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
