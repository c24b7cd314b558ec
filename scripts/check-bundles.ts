// Fails if a production bundle contains a file from dev/ or test/.
import { exportBundles } from './export-bundles';

for (const { platform, sourcePaths } of exportBundles()) {
  if (!sourcePaths.some((path) => path.startsWith('src/'))) {
    throw new Error(`The ${platform} source map has no path that starts with src/`);
  }
  const forbiddenPaths = sourcePaths.filter((path) => /^(dev|test)\//.test(path));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenPaths.join(', ')}`);
  }
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/ or test/`);
}
