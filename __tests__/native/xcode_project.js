import {posix} from 'node:path';
import plist from 'simple-plist';
import xcode from 'xcode';
import {read} from './support';

export const PROJECT_FILE = 'ios/WebScreenshotNotes.xcodeproj/project.pbxproj';

const parsed = xcode.project(PROJECT_FILE).parseSync().hash.project;
const unquote = text => String(text).replace(/^"(.*)"$/, '$1');

/** Every object of the project, by its id. */
export const objects = Object.assign({}, ...Object.values(parsed.objects));

const project = objects[parsed.rootObject];
const follow = references => references.map(({value}) => objects[value]);

function pathOf(id) {
  const parentId = Object.keys(objects).find(key =>
    objects[key].children?.some(({value}) => value === id),
  );
  const own = unquote(objects[id].path ?? '');
  return posix.join(parentId ? pathOf(parentId) : 'ios', own);
}

const settingsIn = path =>
  Object.fromEntries(
    Array.from(read(path).matchAll(/^(\w+) = ?(.*)$/gm), match =>
      match.slice(1),
    ),
  );

/** A target as Xcode would see it in the Debug or Release configuration. */
export function targetOf(name, configuration = 'Release') {
  const target = follow(project.targets).find(each => each.name === name);
  const [shared, own] = [project, target].map(({buildConfigurationList}) =>
    follow(objects[buildConfigurationList].buildConfigurations).find(
      each => each.name === configuration,
    ),
  );
  const settings = {
    ...settingsIn(pathOf(shared.baseConfigurationReference)),
    ...shared.buildSettings,
    ...own.buildSettings,
  };
  const expand = text =>
    text.replace(/\$\((\w+)\)/g, (variable, key) =>
      key in settings ? setting(key) : variable,
    );
  const setting = key => expand(unquote(settings[key]));
  const plistAt = key => plist.parse(expand(read(`ios/${setting(key)}`)));
  const phases = follow(target.buildPhases);

  return {
    setting,
    phases,
    info: plistAt('INFOPLIST_FILE'),
    entitlements: plistAt('CODE_SIGN_ENTITLEMENTS'),
    dependencies: follow(target.dependencies).map(
      dependency => objects[dependency.target].name,
    ),
    filesOf: kind =>
      phases
        .filter(({isa}) => isa === `PBX${kind}BuildPhase`)
        .flatMap(({files}) => follow(files))
        .map(({fileRef}) => pathOf(fileRef))
        .sort(),
  };
}
