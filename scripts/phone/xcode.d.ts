declare module 'xcode' {
  /** The fields that the checks read, across all object types. String values keep their quotes. */
  export interface ProjectObject {
    isa: string;
    name?: string;
    path?: string;
    sourceTree?: string;
    fileRef?: string;
    children?: { value: string }[];
    files?: { value: string }[];
    buildSettings?: Record<string, string>;
  }

  interface Project {
    /** By type and id. Each object also has a string entry, `<id>_comment`. */
    hash: { project: { objects: Record<string, Record<string, ProjectObject | string>> } };
    parseSync(): Project;
  }

  export function project(path: string): Project;
}
