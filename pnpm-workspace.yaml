# Metro, Gradle's autolinking and Reanimated's Jest set-up all expect a flat node_modules.
nodeLinker: hoisted
allowBuilds:
  '@parcel/watcher': false
  dprint: true
  esbuild: false
minimumReleaseAgeExclude:
  - '@expo/require-utils@58.0.7'
  - expo-constants@58.0.17
