// Packages that ship ES modules or JSX, by the start of their names.
const UNCOMPILED = [
    "react-native",
    "@react-native",
    "@react-navigation",
    "@dr.pogodin",
    "@exodus",
    "@notifee",
    "@op-engineering",
    "@shopify/flash-list",
    "country-to-currency",
    "fast-png",
    "gifted-charts-core",
    "iobuffer",
    "nanoid",
    "p-timeout",
    "saxen",
    "standard-navigation",
];

// The phone's side of src/Device, with the hardware replaced by __tests__/phone/hardware.
module.exports = {
    preset: "@react-native/jest-preset",
    resolver: "react-native-reanimated/jest/resolver.js",
    roots: ["<rootDir>/__tests__/phone"],
    testMatch: ["**/*.test.js?(x)"],
    // Metro reads these from source; their compiled copies do not load.
    moduleNameMapper: {
        "^react-native-(nitro-image|vision-camera|vision-camera-barcode-scanner)$":
            "<rootDir>/node_modules/react-native-$1/src/index.ts",
    },
    testTimeout: 600_000,
    transform: { "^.+\\.[cm]?[jt]sx?$": "babel-jest" },
    transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join("|")})`],
    setupFilesAfterEnv: ["<rootDir>/__tests__/phone/setUp.js"],
};
