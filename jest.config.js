// Everything that runs in plain Node, as native ES modules: the same code path as production.
export default {
    testEnvironment: "node",
    transform: {},
    roots: ["<rootDir>/__tests__"],
    testMatch: ["**/*.test.js"],
    testPathIgnorePatterns: ["/__tests__/phone/"],
    testTimeout: 120_000,
};
