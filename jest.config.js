const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@shopify/flash-list",
  "lucide-react-native",
  "kysely",
  "d3-",
  "markdown-it-cjk-friendly",
  "get-east-asian-width",
];

const sharedOptions = {
  // Jest misreads the wildcards in chrono-node's `exports`.
  moduleNameMapper: {
    "^chrono-node/(.+)$": "<rootDir>/node_modules/chrono-node/dist/cjs/locales/$1",
  },
  transform: {
    "\\.m?[jt]sx?$": [
      "babel-jest",
      { caller: { name: "metro", bundler: "metro", platform: "ios" } },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")}))`,
    "/node_modules/@react-native/babel-preset/",
  ],
};

/** Screens and native adapters run once under each platform's preset. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.tsx", "<rootDir>/adapters/**/*.test.ts"],
    transform: { "\\.mjs$": "babel-jest" },
    resolver: "<rootDir>/tests/support/resolver.js",
    setupFilesAfterEnv: [
      "<rootDir>/tests/support/setup.ts",
      "<rootDir>/tests/support/setupNative.ts",
    ],
  };
}

module.exports = {
  // With a cold cache, the first screen test compiles the whole app.
  testTimeout: 400_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    {
      ...sharedOptions,
      displayName: "node",
      testEnvironment: "<rootDir>/tests/support/nodeEnvironment.js",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/adapters/"],
      setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
