import { readdirSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from './commands';

export interface XmlElement {
  tag: string;
  /** Keyed by local name, without the namespace. */
  attributes: Record<string, string>;
  text: string;
}

export function listFiles(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true }).flatMap(entry => {
    const entryPath = path.join(directory, entry.name);
    return entry.isDirectory() ? listFiles(entryPath) : [entryPath];
  });
}

async function parseFiles<Content>(format: 'xml' | 'plist', files: string[]): Promise<Content[]> {
  return JSON.parse(await runCommand('python3', ['scripts/phone/parse_files.py', format, ...files]));
}

/** Resolves with every element of every file, in document order. */
export async function parseXmlFiles(files: string[]): Promise<XmlElement[]> {
  return (await parseFiles<XmlElement[]>('xml', files)).flat();
}

export async function parsePlist<Content>(file: string): Promise<Content> {
  const [content] = await parseFiles<Content>('plist', [file]);
  return content!;
}
