// npm runs "prepare" when it packs this folder, for a tarball or an install from git, and also after every install in it.
// Only packing sets npm_package_resolved, and only packing needs the builds.
import { execSync } from 'node:child_process';

if (process.env.npm_package_resolved) execSync('npm run --silent build', { stdio: ['ignore', 2, 2] });
