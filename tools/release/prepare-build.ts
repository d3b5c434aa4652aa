// Runs on an EAS builder, whose copy of the project has none of the git-ignored assets.
import { spawnSync } from 'node:child_process';

// `npm run photos` ends by making the catalogue.
const command =
  process.env.EAS_BUILD_PROFILE === 'production'
    ? 'npm run photos -- --strict'
    : 'npm run catalogue';

process.exitCode = spawnSync(command, { shell: true, stdio: 'inherit' }).status ?? 1;
