// Knip finds unused files, exports and packages. These are the ones that are reached without an import.
export default {
  workspaces: {
    '.': {
      entry: [
        'babel.config.cjs',
        'test/**/*.{test,spec,tour}.js',
        'test/support/furnishings/*.js',
        'test/screens/support/{setup,sampleServer}.js',
        'bench/parts/*.js',
        'bench/baseline.js',
      ],
      // expo-font needs expo-asset beside it. Knip expects expo-updates of every Expo app.
      ignoreDependencies: ['babel-preset-expo', 'expo-asset', 'expo-updates'],
    },
    core: { entry: [], includeEntryExports: true },
    server: {
      entry: [
        'worker.js',
        'gateways/{sideProcessEntry,pdf/document,pdf/ledger,images/resizing}.js',
        'features/imports/reading/workbookThread.js',
      ],
      ignoreDependencies: ['@expo-google-fonts/inter'],
    },
    dev: { entry: ['metro.config.cjs', 'tools/*.js'], ignoreDependencies: ['@expo/metro-runtime', 'expo-updates'] },
  },
};
