// Everything that runs in plain Node, as native ES modules: the same code path as production.
export default {
    testEnvironment: "node",
    transform: {},
    roots: ["<rootDir>/__tests__"],
    testMatch: ["**/*.test.js"],
    testPathIgnorePatterns: ["/__tests__/phone/"],
    // Only a hang reaches this, however slow the machine is.
    testTimeout: 600_000,
};
