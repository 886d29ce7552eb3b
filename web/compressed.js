import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

const COMPRESSIBLE = /\.(js|css|wasm)$/;
/** The barcode reader, which a browser that has its own does not download. */
export const CODE_READER = /zxing_reader[^/]*\.wasm$/;
const COPY = /\.(br|gz)$/;

// The best level takes some seconds, which suits an install or a release but not each day's builds.
const BROTLI_LEVEL = process.env.npm_lifecycle_event === "prepare" ? 11 : 6;

const ENCODERS = {
    gz: bytes => promisify(gzip)(bytes, { level: 9 }),
    br: bytes =>
        promisify(brotliCompress)(bytes, {
            params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_LEVEL },
        }),
};

const filesIn = dir =>
    readdirSync(dir, { recursive: true })
        .filter(name => path.extname(name))
        .map(name => path.join(dir, name));

/** A Vite plugin that writes compressed copies beside the large files, for the server to send. */
export const compressed = () => ({
    name: "compressed",
    async writeBundle({ dir }) {
        const writes = filesIn(path.join(dir, "assets"))
            .filter(file => COMPRESSIBLE.test(file))
            .flatMap(file =>
                Object.entries(ENCODERS).map(async ([ending, encode]) =>
                    writeFileSync(`${file}.${ending}`, await encode(readFileSync(file))),
                ),
            );
        await Promise.all(writes);
    },
});

/** The bytes of a whole build, as a browser that takes `gzip` or `brotli`, and perhaps `readsCodes`, downloads it. */
export const downloadSizes = (dir, { readsCodes = false } = {}) => {
    const total = ending =>
        filesIn(dir)
            .filter(file => !COPY.test(file) && !(readsCodes && CODE_READER.test(file)))
            .map(file => [`${file}.${ending}`, file].find(existsSync))
            .reduce((sum, file) => sum + statSync(file).size, 0);
    return { gzip: total("gz"), brotli: total("br") };
};
