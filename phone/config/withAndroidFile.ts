import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** Writes a file to the generated Android project. `relativePath` starts at `app/src/main`. */
export const withAndroidFile: ConfigPlugin<{ relativePath: string; contents: string }> = (
  config,
  { relativePath, contents },
) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const filePath = path.join(mod.modRequest.platformProjectRoot, 'app/src/main', relativePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, contents);
      return mod;
    },
  ]);
