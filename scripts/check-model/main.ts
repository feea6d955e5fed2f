import type { AiFeature } from '@mesura/backend/ai/features';
import { loadCatalogue } from '@mesura/backend/foodLibrary';
import { loadModelSettings, runCommand } from '../cli';
import { checkFeature } from './checkFeature';
import { featureChecks } from './featureChecks';

runCommand(async () => {
  await loadCatalogue();
  const settings = loadModelSettings();
  console.log(`Checking ${settings.name} at ${new URL(settings.baseUrl).host}\n`);

  for (const feature of Object.keys(featureChecks) as AiFeature[]) {
    const startedAt = performance.now();
    const failure = await checkFeature(feature, settings);
    const seconds = ((performance.now() - startedAt) / 1000).toFixed(1);
    console.log(`${failure ? 'FAIL' : 'ok  '}  ${feature} (${seconds} s)`);
    if (failure) {
      console.log(`      ${failure.reason}\n      ${failure.advice}`);
      process.exitCode = 1;
    }
  }
});
