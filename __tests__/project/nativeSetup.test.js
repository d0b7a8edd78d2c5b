import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import fontkit from '@pdf-lib/fontkit';
import xcode from 'xcode';
import app from '../../app.json';
import lockfile from '../../package-lock.json';
import { version } from '../../package.json';
import { theme } from '../../src/theme';
import {
  read,
  readInfoPlist,
  readManifest,
  readXml,
  root,
} from '../support/nativeProjects';

const fontFiles = Object.values(theme.fonts).map(family => `${family}.ttf`);
const fontFolder = path.join(root, 'src/assets/fonts');

test('only one copy of react-native-worklets is installed', () => {
  const copies = Object.keys(lockfile.packages).filter(folder =>
    folder.endsWith('/react-native-worklets'),
  );

  expect(copies).toEqual(['node_modules/react-native-worklets']);
});

describe('the Android project', () => {
  const main = path.join(root, 'android/app/src/main');
  const res = path.join(main, 'res');
  const manifest = readManifest(main);
  const gradle = read('android/app/build.gradle');
  const activity = read(`${main}/java/com/coachingworkspace/MainActivity.kt`);

  test('has the app’s name and version', () => {
    const [{ string }] = readXml(`${res}/values/strings.xml`).resources;

    expect(string).toContainEqual({
      name: 'app_name',
      '#text': app.displayName,
    });
    expect(activity).toContain(
      `getMainComponentName(): String = "${app.name}"`,
    );
    expect(gradle).toContain(`versionName "${version}"`);
  });

  test('defines every resource that it refers to', () => {
    const files = readdirSync(res, { recursive: true }).filter(path.extname);
    const defined = files.flatMap(file => {
      const [type] = path.dirname(file).split('-');
      if (type !== 'values') {
        return `@${type}/${path.parse(file).name}`;
      }
      const [resources] = readXml(path.join(res, file)).resources;
      return ['color', 'string', 'style'].flatMap(kind =>
        (resources[kind] ?? []).map(({ name }) => `@${kind}/${name}`),
      );
    });
    const used = [...files, '../AndroidManifest.xml']
      .filter(file => file.endsWith('.xml'))
      .map(file => JSON.stringify(readXml(path.join(res, file))))
      // AppCompat's own resources start with abc_.
      .flatMap(text => text.match(/@\w+\/(?!abc_)\w+/g) ?? []);

    expect(used).toContain('@mipmap/ic_launcher');
    expect(used.filter(name => !defined.includes(name))).toEqual([]);
  });

  test('has the theme’s fonts under fonts/ in its assets', () => {
    const [, assets] = /assets\.srcDirs \+= "(.*)"/.exec(gradle);

    expect(
      readdirSync(path.join(root, 'android/app', assets, 'fonts')),
    ).toEqual(expect.arrayContaining(fontFiles));
  });

  test('can look for a dialer, a mail app and a map', () => {
    const queries = manifest.queries[0].intent.map(({ action, data }) => [
      action[0]['android:name'],
      data[0]['android:scheme'],
    ]);

    expect(queries).toEqual(
      ['tel', 'mailto', 'geo'].map(s => ['android.intent.action.VIEW', s]),
    );
  });

  test('is light, rotates, and survives being restored', () => {
    const [{ style }] = readXml(`${res}/values/styles.xml`).resources;

    expect(style.find(({ name }) => name === 'AppTheme').parent).toBe(
      'Theme.AppCompat.Light.NoActionBar',
    );
    expect(manifest.application[0].activity[0]).not.toHaveProperty(
      'android:screenOrientation',
    );
    expect(activity).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
  });

  test('draws its icon in the theme’s accent', () => {
    const [{ color }] = readXml(`${res}/values/colors.xml`).resources;
    const [{ rect }] = readXml('web/public/icon.svg').svg;

    expect(color).toEqual([{ name: 'accent', '#text': theme.colors.accent }]);
    expect(rect[0].fill).toBe(theme.colors.accent);
  });
});

describe('the iOS project', () => {
  const info = readInfoPlist();
  const delegate = read('ios/CoachingWorkspace/AppDelegate.swift');
  const { objects } = xcode
    .project(path.join(root, 'ios/CoachingWorkspace.xcodeproj/project.pbxproj'))
    .parseSync().hash.project;
  const objectsOf = section =>
    Object.values(objects[section]).filter(object => object.isa);
  const unquoted = (text = '') => text.replaceAll('"', '');

  function folderOf(id) {
    const [groupId, group] =
      Object.entries(objects.PBXGroup).find(([, { children }]) =>
        children?.some(child => child.value === id),
      ) ?? [];
    return group
      ? path.join(folderOf(groupId), unquoted(group.path))
      : path.join(root, 'ios');
  }
  const resources = objectsOf('PBXResourcesBuildPhase')[0]
    .files.map(({ value }) => objects.PBXBuildFile[value].fileRef)
    .map(id =>
      path.join(folderOf(id), unquoted(objects.PBXFileReference[id].path)),
    );

  test('refers only to objects and files that exist', () => {
    const defined = Object.values(objects).flatMap(Object.keys);
    const used = JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g);

    expect(used.filter(id => !defined.includes(id))).toEqual([]);
    expect(resources.filter(file => !existsSync(file))).toEqual([]);
  });

  test('has the app’s version, for phones and tablets', () => {
    const targets = objectsOf('XCBuildConfiguration')
      .map(({ buildSettings }) => buildSettings)
      .filter(settings => settings.INFOPLIST_FILE);
    const expected = {
      MARKETING_VERSION: version,
      TARGETED_DEVICE_FAMILY: '"1,2"',
    };

    expect(targets).toMatchObject([expected, expected]);
  });

  test('starts the app from a scene delegate', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const [, name] = scene.UISceneDelegateClassName.split('.');

    expect(delegate).toContain(
      `class ${name}: UIResponder, UIWindowSceneDelegate`,
    );
    expect(delegate).toContain(`withModuleName: "${app.name}"`);
  });

  test('copies and registers the theme’s fonts, and registers the icons’', () => {
    const iconFonts = readdirSync(
      path.join(
        root,
        'node_modules/@react-native-vector-icons/material-design-icons/fonts',
      ),
    );

    expect(resources).toEqual(
      expect.arrayContaining(
        fontFiles.map(file => path.join(fontFolder, file)),
      ),
    );
    expect([...info.UIAppFonts].sort()).toEqual(
      [...fontFiles, ...iconFonts].sort(),
    );
  });

  // Android finds a font by its file name, and iOS by the name inside it.
  test.each(Object.values(theme.fonts))('finds %s by its name', family => {
    const font = fontkit.create(
      readFileSync(path.join(fontFolder, `${family}.ttf`)),
    );

    expect(font.postscriptName).toBe(family);
  });

  test('is light, rotates, and can look for a dialer, mail and maps', () => {
    expect(info.UIUserInterfaceStyle).toBe('Light');
    expect(info.UISupportedInterfaceOrientations).toHaveLength(3);
    expect(info.LSApplicationQueriesSchemes).toEqual(['tel', 'mailto', 'maps']);
  });

  test('has an icon that the App Store takes: 1024 pixels, no alpha', () => {
    const folder = 'ios/CoachingWorkspace/Images.xcassets/AppIcon.appiconset';
    const [{ filename }] = JSON.parse(read(`${folder}/Contents.json`)).images;
    const png = readFileSync(path.join(root, folder, filename));
    const plainRgb = 2;

    expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([
      1024,
      1024,
      plainRgb,
    ]);
  });
});
