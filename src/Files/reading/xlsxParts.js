import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { Inflate, Unzip, UnzipPassThrough } from "fflate";
import { Parser } from "saxen";
import { Refusal } from "../../Rules/Refusal.js";
import { IMPORT_LIMITS, MEGABYTE } from "./limits.js";

const DEFLATED = 8;
// Deflate expands a thousandfold at most, so one step never unpacks more than 4 MB.
const PACKED_STEP = 4 * 1024;
const ARCHIVE_STEP = 64 * 1024;
const MOST_PARTS = 5000;
const DEEPEST = 64;

export const damaged = () => new Refusal("importDamaged");

const tooLarge = () =>
    new Refusal("importUnpackedTooLarge", { megabytes: IMPORT_LIMITS.unpackedBytes / MEGABYTE });

// Hands over a part still packed, so that parts can be unpacked in the order that they are needed.
class KeepPacked extends UnzipPassThrough {
    static compression = DEFLATED;
}

// The zip and XML libraries throw plain errors at bytes that they cannot follow.
const orDamaged = work => {
    try {
        work();
    } catch (error) {
        throw error instanceof Refusal ? error : Object.assign(damaged(), { cause: error });
    }
};

const localName = name => name.slice(name.indexOf(":") + 1);

const createXmlReader = ({ open, text, close }) => {
    const parser = new Parser();
    const state = { depth: 0, sinceTag: 0 };
    parser.on("openTag", (name, getAttributes, decode) => {
        state.depth += 1;
        state.sinceTag = 0;
        if (state.depth > DEEPEST) throw damaged();
        open(localName(name), getAttributes, decode);
    });
    parser.on("closeTag", name => {
        state.depth -= 1;
        close?.(localName(name));
    });
    parser.on("text", (value, decode) => text?.(decode(value)));
    parser.on("cdata", value => text?.(value));
    const decoder = new TextDecoder();
    return (bytes, final) => {
        // The parser rescans an unfinished token at each write.
        if (state.sinceTag > MEGABYTE) throw damaged();
        state.sinceTag += bytes.length;
        parser.write(decoder.decode(bytes, { stream: !final }));
        if (!final) return;
        parser.end();
        if (state.depth !== 0) throw damaged();
    };
};

/**
 * Opens a workbook's zip in steps. Gives `has(path)` and `walk(path, { open, text, close })`, which
 * streams one XML part through the handlers. Nothing is ever held unpacked, and the limit counts
 * the bytes that really come out, whatever the zip declares.
 */
export function* openParts(bytes) {
    const parts = new Map();
    const archive = new Unzip(file => {
        if (parts.size >= MOST_PARTS) throw damaged();
        const part = { compression: file.compression, declared: file.originalSize, chunks: [] };
        parts.set(file.name.replace(/\\/g, "/").toLowerCase(), part);
        file.ondata = (error, chunk) => {
            if (error) throw error;
            part.chunks.push(chunk);
        };
        file.start();
    });
    archive.register(KeepPacked);
    for (let start = 0; start < bytes.length; start += ARCHIVE_STEP) {
        const end = start + ARCHIVE_STEP;
        orDamaged(() => archive.push(bytes.subarray(start, end), end >= bytes.length));
        yield;
    }

    let unpacked = 0;
    function* walk(path, handlers) {
        const part = parts.get(path.toLowerCase());
        if (!part) throw damaged();
        if (unpacked + part.declared > IMPORT_LIMITS.unpackedBytes) throw tooLarge();
        const readXml = createXmlReader(handlers);
        const take = (chunk, final) => {
            unpacked += chunk.length;
            if (unpacked > IMPORT_LIMITS.unpackedBytes) throw tooLarge();
            readXml(chunk, final);
        };
        const stream = part.compression === DEFLATED ? new Inflate(take) : { push: take };
        for (const chunk of part.chunks) {
            for (let start = 0; start < chunk.length; start += PACKED_STEP) {
                orDamaged(() => stream.push(chunk.subarray(start, start + PACKED_STEP), false));
                yield;
            }
        }
        orDamaged(() => stream.push(new Uint8Array(0), true));
    }
    return { walk, has: path => parts.has(path.toLowerCase()) };
}
