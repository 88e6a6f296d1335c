import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { project as openProject, type ProjectObject } from 'xcode';
import { listFiles, parsePlist, parseXmlFiles } from './nativeFiles';

const PROJECT_FILE = 'ios/Mandali.xcodeproj/project.pbxproj';
const TARGETS = ['Mandali', 'ShareExtension'];
const APP_GROUP_SOURCES = ['ios/ShareExtension/ShareViewController.swift', 'src/services/native/sharedImages.ts'];

type ProjectObjects = Map<string, ProjectObject>;

function readProjectObjects(): ProjectObjects {
  const sections = Object.values(openProject(PROJECT_FILE).parseSync().hash.project.objects);
  const entries = sections.flatMap(section => Object.entries(section));
  return new Map(entries.flatMap(([id, object]) => (typeof object === 'string' ? [] : [[id, object] as const])));
}

/** Groups have no path of their own, except Pods, whose files `pod install` creates. */
function resolvePath(object: ProjectObject | undefined): string[] {
  const relativePath = object?.path?.replaceAll('"', '');
  const isSourceFile = object?.isa === 'PBXFileReference' && object.sourceTree === '"<group>"';
  return isSourceFile && relativePath && !relativePath.startsWith('Target Support Files')
    ? [path.join('ios', relativePath)]
    : [];
}

function listBuiltFiles(objects: ProjectObjects): string[] {
  return [...objects.values()]
    .flatMap(({ files = [] }) => files)
    .map(({ value }) => objects.get(objects.get(value)?.fileRef ?? ''))
    .flatMap(file => file?.children?.map(({ value }) => objects.get(value)) ?? [file])
    .flatMap(resolvePath);
}

function checkProjectReferences(objects: ProjectObjects, targetFiles: string[]): void {
  for (const id of readFileSync(PROJECT_FILE, 'utf8').match(/\b[0-9A-F]{24}\b/g) ?? []) {
    assert(objects.has(id), `The project refers to object ${id}, which is not defined.`);
  }
  const settingFiles = [...objects.values()].flatMap(({ buildSettings = {} }) => [
    ...[buildSettings.INFOPLIST_FILE, buildSettings.CODE_SIGN_ENTITLEMENTS].map(file => file && `ios/${file}`),
    buildSettings.ENTRY_FILE,
  ]);
  for (const file of [...[...objects.values()].flatMap(resolvePath), ...settingFiles]) {
    assert(!file || existsSync(file), `The project refers to ${file}, which does not exist.`);
  }
  const builtFiles = listBuiltFiles(objects);
  const fontFiles = listFiles('assets/fonts');
  for (const file of [...targetFiles, ...fontFiles]) {
    const isBuildInput = /\.(swift|strings|storyboard|xcprivacy|ttf)$/.test(file);
    assert(!isBuildInput || builtFiles.includes(file), `${file} is in no build phase.`);
  }
}

function checkImageSets(targetFiles: string[]): void {
  for (const file of targetFiles.filter(name => name.endsWith('set/Contents.json'))) {
    const { images }: { images: { filename?: string }[] } = JSON.parse(readFileSync(file, 'utf8'));
    for (const { filename } of images) {
      assert(filename && existsSync(path.join(path.dirname(file), filename)), `${file} lacks image ${filename}.`);
    }
  }
}

function readStringKeys(file: string): string[] {
  return readFileSync(file, 'utf8')
    .trim()
    .split('\n')
    .map(line => /^"([^"]+)" = "[^"]+";$/.exec(line)?.[1] ?? assert.fail(`${file} has an invalid line: ${line}`));
}

function checkTranslations(targetFiles: string[]): void {
  for (const file of targetFiles.filter(name => name.includes('/en.lproj/'))) {
    const hindiFile = file.replace('/en.lproj/', '/hi.lproj/');
    assert.deepEqual(readStringKeys(hindiFile), readStringKeys(file), `${hindiFile} and ${file} differ in keys.`);
  }
}

async function checkInfoPlist(): Promise<void> {
  const info = await parsePlist<{ UIAppFonts: string[] }>('ios/Mandali/Info.plist');
  const translatedKeys = readStringKeys('ios/Mandali/en.lproj/InfoPlist.strings');
  for (const key of Object.keys(info).filter(name => name.endsWith('UsageDescription'))) {
    assert(translatedKeys.includes(key), `InfoPlist.strings lacks ${key}.`);
  }
  const fontNames = ['assets/fonts', 'node_modules/@react-native-vector-icons/material-design-icons/fonts']
    .flatMap(directory => readdirSync(directory))
    .filter(name => name.endsWith('.ttf'));
  assert.deepEqual(new Set(info.UIAppFonts), new Set(fontNames), `UIAppFonts must list ${fontNames.join(', ')}.`);
}

async function checkAppGroup(): Promise<void> {
  for (const target of TARGETS) {
    const entitlements = await parsePlist<Record<string, string[]>>(`ios/${target}/${target}.entitlements`);
    const group = entitlements['com.apple.security.application-groups']?.[0];
    for (const source of APP_GROUP_SOURCES) {
      assert(group && readFileSync(source, 'utf8').includes(group), `${source} does not use ${target}'s App Group.`);
    }
  }
}

export async function checkIosProject(): Promise<string> {
  const objects = readProjectObjects();
  const targetFiles = TARGETS.flatMap(target => listFiles(`ios/${target}`));
  await Promise.all(targetFiles.filter(file => /\.(plist|xcprivacy)$/.test(file)).map(parsePlist));
  await parseXmlFiles(
    [...targetFiles, ...listFiles('ios/Mandali.xcodeproj')].filter(file => /\.(storyboard|xcscheme)$/.test(file)),
  );
  checkProjectReferences(objects, targetFiles);
  checkImageSets(targetFiles);
  checkTranslations(targetFiles);
  await checkInfoPlist();
  await checkAppGroup();
  return `${objects.size} project objects and ${targetFiles.length} files`;
}
