import { execSync } from 'node:child_process';

export default function buildWhatChanged() {
  execSync('npm run --silent build:web', { stdio: ['ignore', 2, 2] });
}
