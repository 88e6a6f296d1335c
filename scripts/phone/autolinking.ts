import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { OUTPUT_DIRECTORY, runCommand, runReactNative } from './commands';
import { listFiles } from './nativeFiles';

// See react-native.config.js.
const ANDROID_ONLY_PACKAGES = ['react-native-receive-sharing-intent'];

interface PackageManifest {
  dependencies: Record<string, string>;
  codegenConfig?: { name?: string; includesGeneratedCode?: boolean };
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function listNativePackages(): string[] {
  return Object.keys(readManifest('.').dependencies).filter(
    name => name !== 'react-native' && existsSync(`node_modules/${name}/android`),
  );
}

export async function checkAutolinking(): Promise<string> {
  const config: { dependencies: Record<string, { platforms: Record<string, unknown> }> } = JSON.parse(
    await runReactNative(['config']),
  );
  const packageNames = listNativePackages();
  for (const name of packageNames) {
    for (const platform of ANDROID_ONLY_PACKAGES.includes(name) ? ['android'] : ['android', 'ios']) {
      assert(config.dependencies[name]?.platforms[platform], `${name} is not autolinked on ${platform}.`);
    }
    for (const file of readdirSync(`node_modules/${name}/android`).filter(entry => entry.endsWith('.gradle'))) {
      const script = readFileSync(`node_modules/${name}/android/${file}`, 'utf8');
      assert(!/^\s*jcenter\(\)/m.test(script), `${name} calls jcenter(), which Gradle 9 does not have.`);
    }
  }
  return `${packageNames.length} native packages`;
}

export async function checkCodegen(): Promise<string> {
  const libraryNames = listNativePackages().flatMap(name => {
    const { codegenConfig } = readManifest(`node_modules/${name}`);
    return codegenConfig?.name && !codegenConfig.includesGeneratedCode ? [codegenConfig.name] : [];
  });
  for (const platform of ['android', 'ios']) {
    const directory = `${OUTPUT_DIRECTORY}/codegen/${platform}`;
    const script = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
    await runCommand(process.execPath, [
      script,
      '--path',
      '.',
      '--targetPlatform',
      platform,
      '--outputPath',
      directory,
    ]);
    const generatedFiles = listFiles(directory);
    for (const name of libraryNames) {
      assert(
        generatedFiles.some(file => file.includes(name)),
        `Codegen wrote nothing for ${name} on ${platform}.`,
      );
    }
  }
  return `${libraryNames.length} libraries on both platforms`;
}
