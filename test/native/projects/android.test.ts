import {existsSync} from 'node:fs';
import path from 'node:path';
import appConfig from '../../../app.json';
import {codegenConfig, dependencies, version} from '../../../package.json';
import {
  findProjectFiles,
  PROJECT_ROOT,
  readProjectFile,
} from '../../../scripts/project';
import {darkPalette, lightPalette} from '../../../src/constants/tokens';
import {findElements, getAttributeValues, parseXml} from '../support/parseXml';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const SOURCE_DIRECTORY = 'android/app/src/main/java';
const PACKAGE_DIRECTORY = `${SOURCE_DIRECTORY}/com/perdoor/app`;

const manifest = parseXml(MANIFEST);
const buildScript = readProjectFile('android/app/build.gradle');
const resourceXmlFiles = findProjectFiles(RESOURCE_DIRECTORY, '.xml');

/** Returns `type/name` for each resource that `file` defines. */
function listDefinedResources(file) {
  const [type] = path.basename(path.dirname(file)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.parse(file).name}`];
  }
  return findElements(parseXml(file).documentElement, '*')
    .filter(element => element.tagName !== 'item')
    .map(element => `${element.tagName}/${element.getAttribute('name')}`);
}

function listLibraryManifests() {
  return Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main`)
    .filter(directory => existsSync(path.join(PROJECT_ROOT, directory)))
    .flatMap(directory => findProjectFiles(directory, '.xml'))
    .filter(file => path.basename(file).startsWith('AndroidManifest'));
}

describe('resources', () => {
  test.each(resourceXmlFiles)('%s is well-formed', file => {
    expect(() => parseXml(file)).not.toThrow();
  });

  test('the defined resources are exactly the referenced ones', () => {
    const defined = [
      ...resourceXmlFiles,
      ...findProjectFiles(RESOURCE_DIRECTORY, '.png'),
    ].flatMap(listDefinedResources);
    const referenced = [MANIFEST, ...resourceXmlFiles].flatMap(
      file => readProjectFile(file).match(/(?<=@)\w+\/\w+/g) ?? [],
    );

    expect(new Set(referenced)).toEqual(new Set(defined));
  });

  test.each([
    [
      'values',
      {
        header: lightPalette.header,
        page: lightPalette.page,
        accent: lightPalette.accent,
      },
    ],
    ['values-night', {page: darkPalette.page, accent: darkPalette.accent}],
  ])("the colours in %s equal the app's tokens", (directory, expected) => {
    const colors = findElements(
      parseXml(`${RESOURCE_DIRECTORY}/${directory}/colors.xml`),
      'color',
    );

    expect(
      Object.fromEntries(
        colors.map(color => [color.getAttribute('name'), color.textContent]),
      ),
    ).toEqual(expected);
  });

  test('the assets contain every font under fonts/', () => {
    const [, assetDirectory] = buildScript.match(/assets\.srcDirs \+= "(.+)"/);

    expect(
      findProjectFiles(
        path.join('android/app', assetDirectory, 'fonts'),
        '.ttf',
      ),
    ).toEqual(findProjectFiles('src', '.ttf'));
  });
});

describe('the manifest', () => {
  test.each(['application', 'activity'])(
    'names an %s class that exists',
    tagName => {
      const className = getAttributeValues(
        manifest,
        tagName,
        'android:name',
      )[0].slice(1);

      expect(readProjectFile(`${PACKAGE_DIRECTORY}/${className}.kt`)).toContain(
        `class ${className} :`,
      );
    },
  );

  test('opens JSON content in the running activity', () => {
    const [, viewFilter] = findElements(manifest, 'intent-filter');

    expect({
      launchMode: getAttributeValues(
        manifest,
        'activity',
        'android:launchMode',
      ),
      action: getAttributeValues(viewFilter, 'action', 'android:name'),
      category: getAttributeValues(viewFilter, 'category', 'android:name'),
      scheme: getAttributeValues(viewFilter, 'data', 'android:scheme'),
      mimeType: getAttributeValues(viewFilter, 'data', 'android:mimeType'),
    }).toEqual({
      launchMode: ['singleTask'],
      action: ['android.intent.action.VIEW'],
      category: ['android.intent.category.DEFAULT'],
      scheme: ['content'],
      mimeType: ['application/json'],
    });
  });

  test('keeps the database out of cloud backups', () => {
    const [cloudBackup] = findElements(
      parseXml(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`),
      'cloud-backup',
    );

    expect(
      getAttributeValues(manifest, 'application', 'android:allowBackup'),
    ).toEqual(['false']);
    expect(getAttributeValues(cloudBackup, 'exclude', 'domain')).toContain(
      'database',
    );
  });

  test('with the npm libraries merged, a release requests only network state and vibration', () => {
    const permissions = new Set();
    // The manifests are in ascending merge priority.
    for (const file of [
      ...listLibraryManifests(),
      MANIFEST,
      RELEASE_MANIFEST,
    ]) {
      for (const element of findElements(parseXml(file), 'uses-permission')) {
        const name = element.getAttribute('android:name');
        if (element.getAttribute('tools:node') === 'remove') {
          permissions.delete(name);
        } else {
          permissions.add(name);
        }
      }
    }

    expect(permissions).toEqual(
      new Set([
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.VIBRATE',
      ]),
    );
  });
});

describe('the build script', () => {
  test.each([
    'namespace "com.perdoor.app"',
    'applicationId "com.perdoor.app"',
    `versionName "${version}"`,
    'exclude group: "com.android.installreferrer"',
  ])('declares %s', declaration => {
    expect(buildScript).toContain(declaration);
  });

  test('signs only the debug build with the debug key', () => {
    expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual([
      'signingConfigs.debug',
      'signingConfigs.release',
    ]);
  });
});

describe('the Kotlin sources', () => {
  test.each(findProjectFiles(SOURCE_DIRECTORY, '.kt'))(
    '%s declares the package of its directory',
    file => {
      const packageName = path
        .relative(SOURCE_DIRECTORY, path.dirname(file))
        .replaceAll('/', '.');

      expect(readProjectFile(file).split('\n')[0]).toBe(
        `package ${packageName}`,
      );
    },
  );

  test.each([
    ['MainActivity.kt', `getMainComponentName(): String = "${appConfig.name}"`],
    ['MainActivity.kt', 'fragmentFactory = RNScreensFragmentFactory()'],
    ['MainApplication.kt', 'add(StoreBillingPackage())'],
    [
      'billing/StoreBillingModule.kt',
      `package ${codegenConfig.android.javaPackageName}\n`,
    ],
  ])('%s registers %j', (file, expected) => {
    expect(readProjectFile(`${PACKAGE_DIRECTORY}/${file}`)).toContain(expected);
  });
});
