// Packages that ship ES modules or JSX, by the start of their names.
const UNCOMPILED = [
    "react-native",
    "@react-native",
    "@react-navigation",
    "@dr.pogodin",
    "@kayahr",
    "@notifee",
    "@shopify/flash-list",
    "gifted-charts-core",
    "nanoid",
    "standard-navigation",
];

// The phone's side of src/Device, with the hardware replaced by __tests__/phone/hardware.
module.exports = {
    preset: "@react-native/jest-preset",
    resolver: "react-native-reanimated/jest/resolver.js",
    roots: ["<rootDir>/__tests__/phone"],
    testMatch: ["**/*.test.js?(x)"],
    transform: { "^.+\\.[cm]?[jt]sx?$": "babel-jest" },
    transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join("|")})`],
    setupFiles: ["<rootDir>/__tests__/phone/setUp.js"],
    testTimeout: 120_000,
};
