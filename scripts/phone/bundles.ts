import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { OUTPUT_DIRECTORY, runCommand, runReactNative } from './commands';

const MAX_BYTECODE_BYTES = 7_500_000;
const API_URL = 'https://api.example.com';
const FORBIDDEN_SOURCES = /^dev\/|node_modules\/(react-native-web|react-dom|@?tesseract\.js[^/]*)\//;

// The hermes-compiler package has no binary for Arm Linux.
const HERMES_COMPILERS: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function checkSources(sourceMapFile: string): number {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapFile, 'utf8'));
  const relativePaths = sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
  assert(relativePaths.includes('index.js'), `${sourceMapFile} does not list index.js.`);
  const forbiddenPaths = relativePaths.filter(source => FORBIDDEN_SOURCES.test(source));
  assert(forbiddenPaths.length === 0, `The release bundle contains ${forbiddenPaths.join(', ')}.`);
  return sources.length;
}

async function checkBytecode(bundleFile: string): Promise<string> {
  const host = `${process.platform}-${process.arch}`;
  const compiler = HERMES_COMPILERS[host];
  if (!compiler) {
    return `SKIPPED Hermes bytecode and its size limit, because there is no compiler for ${host}`;
  }
  const bytecodeFile = `${bundleFile}.hbc`;
  // As in the Gradle build, -output-source-map moves the debug information out of the bytecode.
  const flags = ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodeFile, bundleFile];
  await runCommand(`node_modules/hermes-compiler/hermesc/${compiler}`, flags);
  const { size } = statSync(bytecodeFile);
  assert(size <= MAX_BYTECODE_BYTES, `The bytecode has ${size} bytes, above the limit of ${MAX_BYTECODE_BYTES}.`);
  return `${(size / 1e6).toFixed(2)} MB of bytecode`;
}

export async function checkReleaseBundle(platform: 'android' | 'ios'): Promise<string> {
  const bundleFile = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const sourceMapFile = `${bundleFile}.map`;
  await runReactNative(
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundleFile}`,
      `--sourcemap-output=${sourceMapFile}`,
    ],
    { MANDALI_API_URL: API_URL, MANDALI_BUGSNAG_API_KEY: '' },
  );
  assert(readFileSync(bundleFile, 'utf8').includes(API_URL), 'MANDALI_API_URL was not inlined in the bundle.');
  return `${checkSources(sourceMapFile)} modules, ${await checkBytecode(bundleFile)}`;
}

export async function checkBuildSettings(): Promise<string> {
  const transformEntry = "require('@babel/core').transformFileSync('index.js')";
  for (const apiUrl of ['', 'http://api.example.com']) {
    await assert.rejects(
      runCommand(process.execPath, ['--eval', transformEntry], {
        MANDALI_API_URL: apiUrl,
        MANDALI_BUGSNAG_API_KEY: '',
      }),
      /MANDALI_API_URL must be/,
      `index.js compiled with MANDALI_API_URL="${apiUrl}".`,
    );
  }
  return 'a release without an HTTPS API address fails';
}
