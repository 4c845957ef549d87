// Fails unless dist/ holds an iOS and an Android Hermes bundle with no module from dev/ or test/.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join(__dirname, '../dist/_expo/static/js', platform);
  const mapNames = readdirSync(bundleDirectory).filter((name) => name.endsWith('.hbc.map'));
  const sources = mapNames.flatMap((name) => {
    const sourceMap = readFileSync(path.join(bundleDirectory, name), 'utf8');
    return (JSON.parse(sourceMap) as { sources: string[] }).sources;
  });
  if (!sources.includes('/src/createApp.tsx')) {
    throw new Error(`${bundleDirectory} has no Hermes bundle that contains src/createApp.tsx`);
  }
  const devSources = sources.filter((source) => /^\/(dev|test|e2e)\//.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
