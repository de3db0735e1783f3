import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {
  OUTPUT_DIRECTORY,
  PROJECT_DIRECTORY,
  readText,
  runProgram,
} from './project.mjs';

// Each entry pairs a generated interface with the file that implements it.
const IMPLEMENTATIONS = {
  android: {
    'NativeAudioTranscriberSpec.java':
      'android/app/src/main/java/com/tallylark/app/transcriber/AudioTranscriberModule.kt',
    'NativePrivacyScreenAndroidSpec.java':
      'android/app/src/main/java/com/tallylark/app/privacy/PrivacyScreenModule.kt',
  },
  ios: {'TallylarkSpecs.h': 'ios/Tallylark/TLKAudioTranscriber.mm'},
};
const KOTLIN_TYPES = {boolean: 'Boolean', double: 'Double'};

function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ');
}

function toKotlinParameter(javaParameter) {
  const [type, name] = javaParameter.split(' ');
  return `${name}: ${KOTLIN_TYPES[type] ?? type}`;
}

function listKotlinSignatures(javaSource) {
  return [...javaSource.matchAll(/abstract void (\w+)\((.*?)\);/g)].map(
    ([, name, parameters]) =>
      `override fun ${name}(${parameters.replace(/\w+ \w+/g, toKotlinParameter)})`,
  );
}

function listObjectiveCSignatures(header) {
  const protocols = header.match(/@protocol.*?@end/g) ?? [];
  return protocols.join('').match(/- \([^;]+/g) ?? [];
}

/** Runs codegen, and throws when a native module lacks a generated method. */
export async function checkCodegen(platform) {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  await runProgram(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    `--path=${PROJECT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const generatedPaths = await readdir(outputDirectory, {recursive: true});
  const listSignatures =
    platform === 'ios' ? listObjectiveCSignatures : listKotlinSignatures;

  for (const [specName, sourcePath] of Object.entries(
    IMPLEMENTATIONS[platform],
  )) {
    const specPath = generatedPaths.find(
      generatedPath => path.basename(generatedPath) === specName,
    );
    if (!specPath) {
      throw new Error(`Codegen did not generate ${specName} for ${platform}`);
    }
    const signatures = listSignatures(
      collapseWhitespace(await readText(path.join(outputDirectory, specPath))),
    );
    if (signatures.length === 0) {
      throw new Error(`${specName} declares no method`);
    }
    const source = collapseWhitespace(await readText(sourcePath));
    const missingSignature = signatures.find(
      signature => !source.includes(signature),
    );
    if (missingSignature) {
      throw new Error(`${sourcePath} does not implement ${missingSignature}`);
    }
  }
}
