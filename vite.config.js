import { fileURLToPath } from "node:url";
import { defineConfig } from "vite";
import { offlineReload } from "./web/offlineReload.js";
import { smallFonts } from "./web/smallFonts.js";

const inProject = path => fileURLToPath(new URL(path, import.meta.url));

const extensions = [".web.jsx", ".web.js", ".jsx", ".js", ".mjs", ".json"];
// React Native libraries ship JSX in .js files.
const moduleTypes = { ".js": "jsx" };

export default defineConfig(({ mode }) => ({
    root: inProject("web"),
    plugins: [smallFonts(inProject(".")), offlineReload()],
    define: { global: "globalThis", __DEV__: String(mode !== "production") },
    resolve: {
        extensions,
        alias: [
            { find: /^react-native$/, replacement: "react-native-web" },
            {
                find: /^react-native-linear-gradient$/,
                replacement: inProject("src/Device/LinearGradient"),
            },
        ],
    },
    worker: { format: "es" },
    optimizeDeps: {
        exclude: ["@journeyapps/wa-sqlite"],
        rolldownOptions: { moduleTypes, resolve: { extensions } },
    },
    build: {
        outDir: process.env.WEB_DIR ?? inProject("dist/web"),
        emptyOutDir: true,
        assetsInlineLimit: 0,
        reportCompressedSize: false,
        chunkSizeWarningLimit: 5000,
        rolldownOptions: {
            moduleTypes,
            // "use client" in React Native's libraries means nothing without server components.
            onwarn: (warning, warn) => warning.code !== "MODULE_LEVEL_DIRECTIVE" && warn(warning),
        },
    },
}));
