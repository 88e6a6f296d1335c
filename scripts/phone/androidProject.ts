import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { listFiles, parseXmlFiles, type XmlElement } from './nativeFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

function checkResourceReferences(resourceFiles: string[], elements: XmlElement[]): void {
  const resources = new Set([
    ...resourceFiles.map(file => `@${path.basename(path.dirname(file)).split('-')[0]}/${path.parse(file).name}`),
    ...elements.map(({ tag, attributes }) => `@${tag}/${attributes.name}`),
  ]);
  for (const value of elements.flatMap(({ attributes, text }) => [...Object.values(attributes), text])) {
    // AppCompat provides the `abc_` resources.
    if (/^@\w+\/(?!abc_)/.test(value)) {
      assert(resources.has(value), `Resource ${value} is not defined.`);
    }
  }
}

function checkManifest(manifest: XmlElement[]): void {
  function hasElement(tag: string, attribute: string, value: string): boolean {
    return manifest.some(element => element.tag === tag && element.attributes[attribute] === value);
  }
  assert(hasElement('application', 'allowBackup', 'false'), 'allowBackup must be false.');
  assert(!hasElement('application', 'usesCleartextTraffic', 'true'), 'usesCleartextTraffic must not be true.');
  assert(hasElement('activity', 'launchMode', 'singleTask'), 'launchMode must be singleTask for warm shares.');
  assert(hasElement('data', 'mimeType', 'image/*'), 'No intent filter accepts image/*.');
  assert(hasElement('data', 'scheme', 'mandali'), 'No intent filter accepts mandali:// links.');

  for (const { attributes } of manifest.filter(({ tag }) => tag === 'application' || tag === 'activity')) {
    const source = `${MAIN_DIRECTORY}/java/com/mandali/app/${attributes.name?.slice(1)}.kt`;
    assert(existsSync(source), `The manifest refers to ${source}, which does not exist.`);
  }
}

export async function checkAndroidProject(): Promise<string> {
  const resourceFiles = listFiles(`${MAIN_DIRECTORY}/res`);
  const manifest = await parseXmlFiles([`${MAIN_DIRECTORY}/AndroidManifest.xml`]);
  const resourceElements = await parseXmlFiles(resourceFiles.filter(file => file.endsWith('.xml')));
  checkManifest(manifest);
  checkResourceReferences(resourceFiles, [...manifest, ...resourceElements]);
  return `manifest and ${resourceFiles.length} resource files`;
}
