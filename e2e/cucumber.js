/**
 * Runs the features in Chromium against the built preview (`npm run build:preview`, or the folder in `PREVIEW_DIR`).
 * One part alone: `npm run test:e2e -- --tags @dictation`, or `--tags @acceptance-7`.
 */
module.exports = {
  default: {
    paths: ['e2e/features/**/*.feature'],
    requireModule: ['tsx/cjs'],
    require: ['e2e/support/hooks.ts', 'e2e/support/parameters.ts', 'e2e/stepDefinitions/*.steps.ts'],
    format: ['progress'],
    // A worker spends much of its time waiting for frames, so there are more of them than cores.
    parallel: 3,
  },
};
