import {readdirSync} from 'node:fs';
import path from 'node:path';
import {
  PLATFORMS,
  PROJECT_DIRECTORY,
  readText,
  runReactNativeCli,
} from './project.mjs';

function hasNativeCode(packageName) {
  return readdirSync(
    path.join(PROJECT_DIRECTORY, 'node_modules', packageName),
  ).some(name => name.endsWith('.podspec') || PLATFORMS.includes(name));
}

/** Returns the number of native libraries. Throws when a platform does not link one. */
export async function checkAutolinking() {
  const config = JSON.parse(await runReactNativeCli(['config']));
  const {dependencies} = JSON.parse(await readText('package.json'));
  const libraryNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  for (const platform of PLATFORMS) {
    if (!config.project[platform]) {
      throw new Error(`react-native config found no ${platform} project`);
    }
    const unlinkedNames = libraryNames.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    if (unlinkedNames.length > 0) {
      throw new Error(
        `Not autolinked on ${platform}: ${unlinkedNames.join(', ')}`,
      );
    }
  }
  return libraryNames.length;
}
