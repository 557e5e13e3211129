declare module 'xcode' {
  /** Values keep the quotation marks of the project file. */
  export interface ProjectObject {
    path?: string;
    sourceTree?: string;
    fileRef?: string;
    children?: {value: string}[];
    buildSettings?: Record<string, string>;
  }

  /** Each object id maps to its object, and `<id>_comment` to a string. */
  export type ProjectSection = Record<string, ProjectObject | string>;

  export interface Project {
    hash: {project: {objects: Record<string, ProjectSection>}};
    parseSync(): Project;
  }

  export function project(filePath: string): Project;
}
