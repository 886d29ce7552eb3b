import { gzipSync, strToU8 } from "fflate";

/** A text's gzipped bytes, as an ArrayBuffer. Hermes has no compressor of its own. */
export const gzip = async text => gzipSync(strToU8(text), { level: 1, mtime: 0 }).buffer;
