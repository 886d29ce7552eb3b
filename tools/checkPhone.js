// Checks as much of the phone builds as can be checked without Android's or Apple's SDK.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { checkAutolinking, checkCodegen, checkFonts } from "./phone/projectChecks.js";

const HERMESC = {
    linux: "linux64-bin/hermesc",
    darwin: "osx-bin/hermesc",
    win32: "win64-bin/hermesc.exe",
};

process.chdir(fileURLToPath(new URL("..", import.meta.url)));
const out = mkdtempSync(join(tmpdir(), "shop-pos-phone-"));

const run = (program, args) =>
    execFileSync(program, args, { encoding: "utf8", stdio: "pipe", maxBuffer: 2 ** 26 });
const node = (script, ...args) => run(process.execPath, [`node_modules/${script}`, ...args]);
const cli = (...args) => node("react-native/cli.js", ...args);

/** Returns the names of the packages in the bundle. */
const bundle = platform => {
    const script = join(out, `${platform}.js`);
    const bytecode = join(out, `${platform}.hbc`);
    cli(
        "bundle",
        `--platform=${platform}`,
        "--entry-file=index.js",
        "--dev=false",
        // Release builds do not minify what Hermes compiles.
        "--minify=false",
        `--bundle-output=${script}`,
        `--sourcemap-output=${script}.map`,
    );
    const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`;
    run(hermesc, ["-w", "-O", "-emit-binary", "-out", bytecode, script]);
    console.log(`${platform}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode`);

    const { sources } = JSON.parse(readFileSync(`${script}.map`, "utf8"));
    const packageOf = path => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1];
    return new Set(sources.map(path => packageOf(path.replaceAll("\\", "/"))).filter(Boolean));
};

try {
    checkFonts();
    const config = JSON.parse(cli("config"));
    for (const platform of ["android", "ios"]) {
        const linked = checkAutolinking(config, platform, bundle(platform));
        const output = join(out, `codegen-${platform}`);
        node(
            "react-native/scripts/generate-codegen-artifacts.js",
            "-p",
            ".",
            "-t",
            platform,
            "-o",
            output,
        );
        const specs = checkCodegen(linked, output);
        console.log(`${platform}: ${linked.length} libraries linked, ${specs} specs generated`);
    }
} catch (error) {
    console.error(error.stdout ?? "", error.message);
    process.exitCode = 1;
} finally {
    rmSync(out, { recursive: true, force: true });
}
