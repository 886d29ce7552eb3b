import { availableParallelism } from "node:os";

// Everything that runs in plain Node, as native ES modules: the same code path as production.
export default {
    testEnvironment: "node",
    transform: {},
    roots: ["<rootDir>/__tests__"],
    testMatch: ["**/*.test.js"],
    testPathIgnorePatterns: ["/__tests__/phone/"],
    maxWorkers: Math.min(6, Math.max(2, availableParallelism())),
    testSequencer: "<rootDir>/__tests__/support/longestFirst.js",
    // Only a hang reaches this, however slow the machine is.
    testTimeout: 600_000,
};
