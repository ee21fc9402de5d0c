// Regenerates the OpenAPI document and the app's API types, and fails if either was stale.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = ['server/openapi.json', 'src/api/generated/api.ts'];

const readContents = () => GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));

const previousContents = readContents();
execSync('npm run --silent generate:api', { stdio: 'inherit' });
const currentContents = readContents();

const stalePaths = GENERATED_PATHS.filter(
  (_, index) => previousContents[index] !== currentContents[index],
);
if (stalePaths.length > 0) {
  console.error(`Stale, and now regenerated: ${stalePaths.join(', ')}. Commit the result.`);
  process.exit(1);
}
