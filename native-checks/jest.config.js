module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/native-checks'],
  testMatch: ['**/*.check.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};
