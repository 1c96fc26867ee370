// The package ships no types. These cover the parts that the check reads.
declare module 'xcode' {
  export interface ProjectObject {
    path?: string;
    sourceTree?: string;
    fileRef?: string;
    mainGroup?: string;
    children?: { value: string }[];
    files?: { value: string }[];
    buildSettings?: Record<string, unknown>;
  }

  /** Objects by their class, then by their id. The strings among them are comments. */
  type Objects = Record<string, Record<string, ProjectObject | string>>;

  const xcode: {
    project(path: string): { parseSync(): { hash: { project: { objects: Objects } } } };
  };
  export default xcode;
}
