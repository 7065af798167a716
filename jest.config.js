module.exports = {
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev}/**/__tests__/**/*.test.ts'],
      transformIgnorePatterns: ['node_modules/(?!(uuid|p-map)/)'],
    },
  ],
};
