import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import subsetFont from "subset-font";

const ICONS = "node_modules/@react-native-vector-icons/material-design-icons";

// Latin letters, punctuation, currency signs and arithmetic. The system's fonts draw other scripts.
const TEXT_RANGES = [
    [0x20, 0x36f],
    [0x1e00, 0x22ff],
];

const charactersOf = ([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, n) => String.fromCodePoint(first + n)).join("");

/** The code of each icon whose name stands in quotes anywhere in the app. */
const usedIcons = root => {
    const glyphs = JSON.parse(
        readFileSync(path.join(root, ICONS, "glyphmaps/MaterialDesignIcons.json")),
    );
    const quoted = readdirSync(path.join(root, "src"), { recursive: true })
        .filter(name => /\.jsx?$/.test(name))
        .flatMap(name => readFileSync(path.join(root, "src", name), "utf8").split('"'));
    return Object.fromEntries(
        quoted.filter(name => Object.hasOwn(glyphs, name)).map(name => [name, glyphs[name]]),
    );
};

/** A Vite plugin that cuts the fonts down to what the app draws. page.css finds them under `@fonts`. */
export const smallFonts = root => {
    const folder = path.join(root, "build/fonts");
    const icons = usedIcons(root);
    const write = async (file, text) => {
        const font = await subsetFont(readFileSync(path.join(root, file)), text, {
            targetFormat: "woff2",
        });
        writeFileSync(path.join(folder, `${path.basename(file, ".ttf")}.woff2`), font);
    };
    return {
        name: "small-fonts",
        enforce: "pre",
        config: () => ({ resolve: { alias: [{ find: "@fonts", replacement: folder }] } }),
        load: id =>
            id.endsWith("glyphmaps/MaterialDesignIcons.json") ? JSON.stringify(icons) : null,
        async buildStart() {
            mkdirSync(folder, { recursive: true });
            await write(
                `${ICONS}/fonts/MaterialDesignIcons.ttf`,
                String.fromCodePoint(...Object.values(icons)),
            );
            for (const name of readdirSync(path.join(root, "assets/fonts"))) {
                if (name.endsWith(".ttf"))
                    await write(`assets/fonts/${name}`, TEXT_RANGES.map(charactersOf).join(""));
            }
        },
    };
};
