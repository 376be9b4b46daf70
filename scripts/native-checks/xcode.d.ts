declare module 'xcode' {
  interface XcodeProject {
    parseSync(): XcodeProject;
    /** Objects by type, then by ID; each ID also has an `ID_comment` string. */
    hash: { project: { objects: Record<string, Record<string, unknown>> } };
  }

  export function project(path: string): XcodeProject;
}
