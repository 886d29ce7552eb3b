import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { basename } from "node:path";

const manifestOf = name => JSON.parse(readFileSync(`node_modules/${name}/package.json`, "utf8"));

const hasNativeCode = name =>
    name !== "react-native" &&
    existsSync(`node_modules/${name}`) &&
    readdirSync(`node_modules/${name}`).some(file => file.endsWith(".podspec"));

/**
 * A library that is bundled but not linked crashes the app when it is first used. Returns the
 * names of the linked ones.
 */
export const checkAutolinking = (config, platform, bundledPackages) => {
    assert(config.project[platform], `React Native's CLI finds no ${platform} project.`);
    const linked = Object.values(config.dependencies)
        .filter(library => library.platforms[platform])
        .map(library => library.name);
    const unlinked = [...bundledPackages].filter(n => hasNativeCode(n) && !linked.includes(n));
    assert(unlinked.length === 0, `Not linked for ${platform}: ${unlinked.join(", ")}`);
    return linked;
};

/** Returns how many of the linked libraries have a spec, all of which must have been generated. */
export const checkCodegen = (linked, output) => {
    const files = readdirSync(output, { recursive: true }).map(path => basename(path));
    const specs = linked.map(name => manifestOf(name).codegenConfig).filter(Boolean);
    // A library that ships its generated code is skipped by the generator.
    const expected = specs.filter(spec => !spec.includesGeneratedCode).map(spec => spec.name);
    const missing = expected.filter(name => !files.some(file => file.startsWith(name)));
    assert(missing.length === 0, `Codegen wrote nothing for ${missing.join(", ")}`);
    return expected.length;
};

/** iOS silently uses the system font for one that Info.plist does not list. */
export const checkFonts = () => {
    const plist = readFileSync("ios/ShopPos/Info.plist", "utf8");
    for (const font of readdirSync("assets/fonts").filter(file => file.endsWith(".ttf"))) {
        assert(plist.includes(`<string>fonts/${font}</string>`), `Info.plist lacks ${font}`);
    }
};
