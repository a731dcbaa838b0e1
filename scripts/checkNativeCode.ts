/** Checks the Swift, Objective-C++ and Kotlin sources as far as is possible without a platform SDK. */
import {rmSync} from 'node:fs';
import path from 'node:path';
import {
  buildKotlinDeclarations,
  buildObjectiveCDeclarations,
  buildSwiftDeclarations,
  findMissingDeclarations,
} from './bridgeDeclarations';
import {
  findProjectFiles,
  PROJECT_ROOT,
  readProjectFile,
  runReactNativeCommand,
} from './project';
import {findSyntaxErrorLines} from './syntaxErrors';

const CODEGEN_DIRECTORY = 'build/codegen';
const IOS_DIRECTORY = 'ios/Perdoor';
const ANDROID_DIRECTORY = 'android/app/src/main/java/com/perdoor/app';

function checkSyntax(language: 'kotlin' | 'swift', files: string[]): string[] {
  return files.flatMap(file =>
    findSyntaxErrorLines(language, readProjectFile(file)).map(
      lineNumber => `${file}:${lineNumber}: syntax error`,
    ),
  );
}

function readGeneratedFile(suffix: string): string {
  const [file] = findProjectFiles(CODEGEN_DIRECTORY, suffix);
  if (!file) {
    throw new Error(`Codegen wrote no file that ends with ${suffix}`);
  }
  return readProjectFile(file);
}

function checkBridgeSignatures(): string[] {
  rmSync(path.join(PROJECT_ROOT, CODEGEN_DIRECTORY), {
    recursive: true,
    force: true,
  });
  runReactNativeCommand('codegen', {
    platform: 'all',
    outputPath: CODEGEN_DIRECTORY,
  });
  const javaSpec = readGeneratedFile('/NativeStoreBillingSpec.java');
  const header = readGeneratedFile('/ReactCodegen/PerdoorSpec/PerdoorSpec.h');

  const declarationsByFile = {
    [`${ANDROID_DIRECTORY}/billing/StoreBillingModule.kt`]:
      buildKotlinDeclarations(javaSpec),
    [`${IOS_DIRECTORY}/Billing/StoreBillingModule.mm`]:
      buildObjectiveCDeclarations(header),
    [`${IOS_DIRECTORY}/Billing/StoreKitClient.swift`]:
      buildSwiftDeclarations(header),
  };
  return Object.entries(declarationsByFile).flatMap(([file, declarations]) =>
    findMissingDeclarations(readProjectFile(file), declarations).map(
      declaration => `${file}: missing ${declaration}`,
    ),
  );
}

const problems = [
  ...checkSyntax('swift', findProjectFiles(IOS_DIRECTORY, '.swift')),
  ...checkSyntax('kotlin', findProjectFiles(ANDROID_DIRECTORY, '.kt')),
  ...checkBridgeSignatures(),
];
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log(
    'Swift and Kotlin parse, and the bridge matches the codegen output.',
  );
}
