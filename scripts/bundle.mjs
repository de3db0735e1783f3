// Checks everything in a release build that needs no platform SDK.
import {mkdir, rm} from 'node:fs/promises';
import {buildBytecode} from './bundle/buildBytecode.mjs';
import {checkAutolinking} from './bundle/checkAutolinking.mjs';
import {checkCodegen} from './bundle/checkCodegen.mjs';
import {OUTPUT_DIRECTORY, PLATFORMS} from './bundle/project.mjs';

await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
await mkdir(OUTPUT_DIRECTORY, {recursive: true});

console.log(`Autolinking: ${await checkAutolinking()} native libraries`);
for (const platform of PLATFORMS) {
  await checkCodegen(platform);
  console.log(`${platform}: the native modules match their generated specs`);
  const {megabyteCount, moduleCount} = await buildBytecode(platform);
  console.log(
    `${platform}: ${megabyteCount.toFixed(2)} MB of Hermes bytecode from ${moduleCount} modules`,
  );
}
