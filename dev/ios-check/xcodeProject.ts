import assert from 'node:assert/strict';
import { join } from 'node:path';
import xcode, { type ProjectObject } from 'xcode';
import { IOS } from './app';

export interface XcodeProject {
  /** The files that it names, apart from those that CocoaPods and the build make. */
  files: string[];
  /** Those of them that are copied into the app. */
  resources: string[];
  /** A build setting, on which all configurations that have it must agree. */
  setting(name: string): string;
}

const unquoted = (value: unknown) => String(value).replace(/^"|"$/g, '');

export function readXcodeProject(): XcodeProject {
  const parsed = xcode.project(join(IOS, 'Betimes.xcodeproj/project.pbxproj')).parseSync();
  const { objects } = parsed.hash.project;
  const all = (kind: string) =>
    Object.values(objects[kind] ?? {}).filter((value) => typeof value !== 'string');
  const byId: Record<string, ProjectObject> = Object.assign({}, ...Object.values(objects));
  const find = (id = '') => byId[id] ?? assert.fail(`The Xcode project has no object ${id}.`);

  const paths = new Map<ProjectObject, string>();
  function walk(object: ProjectObject, parent: string): void {
    if (unquoted(object.sourceTree) !== '<group>' || object.path === 'Pods') return;
    const path = join(parent, unquoted(object.path ?? ''));
    if (!object.children) paths.set(object, path);
    for (const child of object.children ?? []) walk(find(child.value), path);
  }
  walk(find(all('PBXProject')[0]?.mainGroup), IOS);

  return {
    files: [...paths.values()],
    resources: all('PBXResourcesBuildPhase')
      .flatMap((phase) => phase.files ?? [])
      .flatMap(({ value }) => paths.get(find(find(value).fileRef)) ?? []),
    setting(name) {
      const values = all('XCBuildConfiguration').flatMap(
        (each) => each.buildSettings?.[name] ?? [],
      );
      const [value, ...others] = new Set(values.map(unquoted));
      assert(value && others.length === 0, `${name} must have one value, not [${values}].`);
      return value;
    },
  };
}
