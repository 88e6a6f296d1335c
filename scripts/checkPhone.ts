import { mkdirSync, rmSync } from 'node:fs';
import { checkAndroidProject } from './phone/androidProject';
import { checkAutolinking, checkCodegen } from './phone/autolinking';
import { checkBuildSettings, checkReleaseBundle } from './phone/bundles';
import { OUTPUT_DIRECTORY } from './phone/commands';
import { checkIosProject } from './phone/iosProject';

/** Each check throws on failure, and otherwise returns a one-line summary. */
const CHECKS: Record<string, () => Promise<string>> = {
  'Android project': checkAndroidProject,
  'iOS project': checkIosProject,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Build settings': checkBuildSettings,
  'Android bundle': () => checkReleaseBundle('android'),
  'iOS bundle': () => checkReleaseBundle('ios'),
};

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const [name, runCheck] of Object.entries(CHECKS)) {
  runCheck().then(
    summary => console.log(`ok    ${name}: ${summary}`),
    (error: Error) => {
      console.error(`FAIL  ${name}: ${error.message}`);
      process.exitCode = 1;
    },
  );
}
