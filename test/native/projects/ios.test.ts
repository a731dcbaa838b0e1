import {parse as parsePbxproj} from '@bacons/xcode/json';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import {codegenConfig, version} from '../../../package.json';
import {
  findProjectFiles,
  PROJECT_ROOT,
  readProjectFile,
} from '../../../scripts/project';
import {lightPalette} from '../../../src/constants/tokens';
import {getAttributeValues, parseXml} from '../support/parseXml';

const ASSET_CATALOG = 'ios/Perdoor/Images.xcassets';
const pbxproj = readProjectFile('ios/Perdoor.xcodeproj/project.pbxproj');
const {objects, rootObject} = parsePbxproj(pbxproj);
const project = objects[rootObject];
const target = objects[project.targets[0]];
const info = plist.parse(readProjectFile('ios/Perdoor/Info.plist'));
const interFonts = findProjectFiles('src/assets/fonts', '.ttf');

/** Returns `[id, path]` for each file under a group, with paths relative to the project root. */
function listFileEntries(id, parentDirectory) {
  const {children, path: ownPath = '', sourceTree} = objects[id];
  const resolvedPath = path.join(parentDirectory, ownPath);
  // Build products and CocoaPods files exist only after a build.
  if (sourceTree !== '<group>' || resolvedPath === 'ios/Pods') {
    return [];
  }
  return children
    ? children.flatMap(childId => listFileEntries(childId, resolvedPath))
    : [[id, resolvedPath]];
}

const pathsByFileId = new Map(listFileEntries(project.mainGroup, 'ios'));

function listBuildPhaseFiles(isa) {
  const phase = target.buildPhases
    .map(id => objects[id])
    .find(candidate => candidate.isa === isa);
  return phase.files.map(id => pathsByFileId.get(objects[id].fileRef)).sort();
}

function findMissingFiles(files) {
  return files.filter(file => !existsSync(path.join(PROJECT_ROOT, file)));
}

describe('the Xcode project', () => {
  test('defines every object that it references', () => {
    const ids = pbxproj.match(/\b[0-9A-F]{24}\b/g);

    expect(ids.filter(id => !(id in objects))).toEqual([]);
  });

  test('references only files that exist', () => {
    expect(findMissingFiles([...pathsByFileId.values()])).toEqual([]);
  });

  test('compiles every source file', () => {
    const sourceFiles = ['.swift', '.m', '.mm'].flatMap(suffix =>
      findProjectFiles('ios/Perdoor', suffix),
    );

    expect(listBuildPhaseFiles('PBXSourcesBuildPhase')).toEqual(
      sourceFiles.sort(),
    );
  });

  test('copies the fonts, images, launch screen and privacy manifest, and nothing else', () => {
    expect(listBuildPhaseFiles('PBXResourcesBuildPhase')).toEqual([
      ASSET_CATALOG,
      `ios/Perdoor/${info.UILaunchStoryboardName}.storyboard`,
      'ios/Perdoor/PrivacyInfo.xcprivacy',
      ...interFonts,
      'src/assets/fonts/OFL.txt',
    ]);
  });

  test.each(['Debug', 'Release'])(
    "%s has the application id and the package's version",
    name => {
      const {buildSettings} = objects[
        target.buildConfigurationList
      ].buildConfigurations
        .map(id => objects[id])
        .find(configuration => configuration.name === name);

      expect(buildSettings).toMatchObject({
        PRODUCT_BUNDLE_IDENTIFIER: 'com.perdoor.app',
        MARKETING_VERSION: version,
      });
    },
  );

  test('implements the billing class that codegen registers', () => {
    const className = codegenConfig.ios.modulesProvider.NativeStoreBilling;

    expect(readProjectFile(`ios/Perdoor/Billing/${className}.mm`)).toContain(
      `@implementation ${className}\n`,
    );
  });

  test('runs with a StoreKit configuration that offers both products', () => {
    const scheme = parseXml(
      'ios/Perdoor.xcodeproj/xcshareddata/xcschemes/Perdoor.xcscheme',
    );
    const [identifier] = getAttributeValues(
      scheme,
      'StoreKitConfigurationFileReference',
      'identifier',
    );
    const {subscriptionGroups} = JSON.parse(
      readProjectFile(path.join('ios/Perdoor.xcworkspace', identifier)),
    );

    expect(subscriptionGroups[0].subscriptions).toMatchObject([
      {productID: 'perdoor.pro.monthly', recurringSubscriptionPeriod: 'P1M'},
      {productID: 'perdoor.pro.yearly', recurringSubscriptionPeriod: 'P1Y'},
    ]);
  });
});

describe('Info.plist', () => {
  test('registers every Inter file and the font that the Ionicons pod copies', () => {
    const fonts = [
      ...interFonts,
      ...findProjectFiles(
        'node_modules/@react-native-vector-icons/ionicons/fonts',
        '.ttf',
      ),
    ];

    expect(info.UIAppFonts).toEqual(fonts.map(file => path.basename(file)));
  });

  test('names a scene delegate that exists', () => {
    const [configuration] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const className = configuration.UISceneDelegateClassName.replace(
      '$(PRODUCT_MODULE_NAME).',
      '',
    );

    expect(readProjectFile(`ios/Perdoor/${className}.swift`)).toContain(
      `class ${className}: UIResponder, UIWindowSceneDelegate`,
    );
  });

  test('has a light status bar at launch, and then lets the root view controller set it', () => {
    expect(info).toMatchObject({
      UIStatusBarStyle: 'UIStatusBarStyleLightContent',
      UIViewControllerBasedStatusBarAppearance: true,
    });
  });

  test('opens copies of JSON files', () => {
    expect(info).toMatchObject({
      CFBundleDocumentTypes: [
        {LSItemContentTypes: ['public.json'], LSHandlerRank: 'Alternate'},
      ],
      LSSupportsOpeningDocumentsInPlace: false,
    });
  });

  test.each([
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('has %s, for an API that a library links', key => {
    expect(info[key]).toMatch(/^Perdoor never asks/);
  });

  test("keeps AsyncStorage's exclusion from backups", () => {
    expect(info).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
  });
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(
    plist.parse(readProjectFile('ios/Perdoor/PrivacyInfo.xcprivacy')),
  ).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

describe('the asset catalog', () => {
  test('contains every image that it lists', () => {
    const imageFiles = findProjectFiles(ASSET_CATALOG, 'Contents.json').flatMap(
      file => {
        const {images = []} = JSON.parse(readProjectFile(file));
        return images.map(({filename}) =>
          path.join(path.dirname(file), filename),
        );
      },
    );

    expect(imageFiles.sort()).toEqual(findProjectFiles(ASSET_CATALOG, '.png'));
  });

  test("contains the launch screen's image and colour", () => {
    const storyboard = parseXml('ios/Perdoor/LaunchScreen.storyboard');
    const [imageName] = getAttributeValues(storyboard, 'imageView', 'image');
    const [colorName] = getAttributeValues(storyboard, 'color', 'name');

    expect(
      findMissingFiles([
        `${ASSET_CATALOG}/${imageName}.imageset`,
        `${ASSET_CATALOG}/${colorName}.colorset`,
      ]),
    ).toEqual([]);
  });

  test("uses the header's colour for the launch screen", () => {
    const {colors} = JSON.parse(
      readProjectFile(
        `${ASSET_CATALOG}/LaunchBackground.colorset/Contents.json`,
      ),
    );
    const {red, green, blue} = colors[0].color.components;

    expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(
      lightPalette.header,
    );
  });

  test('has a 1024-pixel app icon without an alpha channel', () => {
    const png = readFileSync(
      path.join(PROJECT_ROOT, ASSET_CATALOG, 'AppIcon.appiconset/AppIcon.png'),
    );
    // Offsets in the IHDR chunk. Colour type 2 is RGB.
    const header = {
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    };

    expect(header).toEqual({width: 1024, height: 1024, colorType: 2});
  });
});
