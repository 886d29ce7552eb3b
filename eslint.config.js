import js from "@eslint/js";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

const layers = (...names) => ({
    regex: `(^|/)(${names.join("|")})(/|$)`,
    caseSensitive: true,
    message: "Imports run one way: Screens, then Api, then Database and Sync, then Rules.",
});
const UI = ["Screens", "Routes", "Components", "Hooks", "stores"];
const anyReact = { regex: "^(@?react|zustand)", message: "This code also runs in plain Node." };
const nativeModules = {
    regex: "^(@op-engineering|@notifee|@dr\\.pogodin|@react-native-documents|@react-native-community/datetimepicker|react-native-(ble-manager|bluetooth-classic|keychain|print|share|vision-camera|zip-archive|html-to-pdf|view-shot|nitro))",
    message: "Only src/Device imports a module that has no browser build.",
};
const forbid = (files, ...patterns) => ({
    files,
    rules: { "no-restricted-imports": ["error", { patterns }] },
});

export default [
    { ignores: ["android/", "ios/", "dist/", "build/", "coverage/", "data/", "data-demo/"] },
    js.configs.recommended,
    {
        files: ["**/*.{js,jsx,cjs}"],
        languageOptions: {
            globals: globals["shared-node-browser"],
            parserOptions: { ecmaFeatures: { jsx: true } },
        },
        plugins: { react, "react-hooks": reactHooks },
        settings: { react: { version: "detect" } },
        rules: {
            ...react.configs.recommended.rules,
            ...react.configs["jsx-runtime"].rules,
            "react/prop-types": "off",
            "react-hooks/rules-of-hooks": "error",
            "react-hooks/exhaustive-deps": "error",
            "no-unused-vars": [
                "error",
                { argsIgnorePattern: "^_", varsIgnorePattern: "^_", ignoreRestSiblings: true },
            ],
            "no-restricted-syntax": [
                "error",
                {
                    selector: "Identifier[name=/^(useDeferredValue|(use|start)Transition)$/]",
                    message:
                        "FlashList changes its layouts as it renders, so a render that React abandons crashes it.",
                },
                {
                    selector:
                        ":matches(JSXAttribute[name.name='icon'], Property[key.name='icon'], JSXOpeningElement[name.name='Icon']) TemplateLiteral",
                    message:
                        "Write an icon's whole name in quotes, or the browser build leaves it out.",
                },
            ],
            "prefer-const": "error",
            "no-duplicate-imports": "error",
            eqeqeq: ["error", "smart"],
        },
    },
    {
        files: ["**/*.{js,jsx,cjs}"],
        ignores: ["src/**"],
        languageOptions: { globals: globals.node },
    },
    {
        files: ["src/**", "index.js"],
        languageOptions: {
            globals: {
                __DEV__: "readonly",
                requestAnimationFrame: "readonly",
                cancelAnimationFrame: "readonly",
            },
        },
    },
    {
        files: [
            "web/**",
            "**/*.web.{js,jsx}",
            "src/Device/browser/**",
            "__tests__/{browser,outside,support}/**",
            "bench/**",
        ],
        languageOptions: { globals: globals.browser },
    },
    { files: ["**/*[wW]orker*.js"], languageOptions: { globals: globals.worker } },
    { files: ["__tests__/**"], languageOptions: { globals: globals.jest } },
    forbid(
        UI.map(name => `src/${name}/**`),
        layers("Database"),
        nativeModules,
    ),
    forbid(["src/Screens/**"], layers("Database", "Sync"), nativeModules),
    forbid(
        ["src/{Components,Hooks,Config}/**"],
        layers("Screens", "Database", "Sync"),
        nativeModules,
    ),
    forbid(["src/stores/**"], layers("Screens", "Routes", "Database"), nativeModules),
    forbid(["src/Api/**"], layers(...UI, "Device"), anyReact),
    forbid(["src/{Database,Sync}/**"], layers(...UI, "Device", "Api"), anyReact),
    forbid(
        ["src/{Rules,Protocol,Formats,Files,Messages}/**"],
        layers(...UI, "Device", "Api", "Database", "Sync", "Config"),
        anyReact,
    ),
    forbid(
        ["server/**"],
        layers(...UI, "Device", "Api", "Database", "Sync", "Config", "tools"),
        anyReact,
    ),
];
