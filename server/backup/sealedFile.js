import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import { createReadStream, createWriteStream } from "node:fs";
import { open, rename, rm } from "node:fs/promises";
import { PassThrough } from "node:stream";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import { OperatorError } from "../OperatorError.js";
import { wrongKeyError } from "../storage/masterKey.js";
import { CIPHER, deriveKey, fingerprintOf, NONCE_BYTES, TAG_BYTES } from "../storage/sealing.js";

// The file: signature | master key's fingerprint | nonce | gzipped lines, encrypted | tag.

const SIGNATURE = Buffer.from("SHOP-POS-BACKUP1");
const FINGERPRINT_BYTES = 32;
const NONCE_AT = SIGNATURE.length + FINGERPRINT_BYTES;
const HEADER_BYTES = NONCE_AT + NONCE_BYTES;

const keyOf = masterKey => deriveKey(masterKey, "backup");

const damaged = file =>
    new OperatorError(`${file} is cut short, damaged or not a backup. Nothing was changed.`);

/** Streams `lines` into `file`, which appears under its name only once it is whole, on disk and checked. */
export const writeSealedFile = async (file, masterKey, lines) => {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, keyOf(masterKey), nonce);
    const draft = `${file}.${nonce.toString("hex")}.partial`;

    async function* framed(encrypted) {
        yield Buffer.concat([SIGNATURE, Buffer.from(fingerprintOf(masterKey), "hex"), nonce]);
        yield* encrypted;
        yield cipher.getAuthTag();
    }

    try {
        const output = createWriteStream(draft, { mode: 0o600, flush: true });
        await pipeline(lines, createGzip({ level: 1 }), cipher, framed, output);
        await verifySealedFile(draft, masterKey);
        await rename(draft, file);
    } finally {
        await rm(draft, { force: true });
    }
};

const readEnds = async file => {
    const handle = await open(file);
    try {
        const { size } = await handle.stat();
        if (size <= HEADER_BYTES + TAG_BYTES) throw damaged(file);
        const read = async (length, position) =>
            (await handle.read(Buffer.alloc(length), 0, length, position)).buffer;
        const tagAt = size - TAG_BYTES;
        return { header: await read(HEADER_BYTES, 0), tag: await read(TAG_BYTES, tagAt), tagAt };
    } finally {
        await handle.close();
    }
};

const openDecrypted = async (file, masterKey) => {
    const { header, tag, tagAt } = await readEnds(file);
    if (!header.subarray(0, SIGNATURE.length).equals(SIGNATURE)) throw damaged(file);
    if (header.toString("hex", SIGNATURE.length, NONCE_AT) !== fingerprintOf(masterKey)) {
        throw wrongKeyError(file);
    }
    const decipher = createDecipheriv(CIPHER, keyOf(masterKey), header.subarray(NONCE_AT));
    decipher.setAuthTag(tag);
    return [createReadStream(file, { start: HEADER_BYTES, end: tagAt - 1 }), decipher];
};

/** Reads the whole file and throws unless every byte is as it was written. */
export const verifySealedFile = async (file, masterKey) => {
    const decrypted = await openDecrypted(file, masterKey);
    await pipeline(...decrypted, new PassThrough().resume()).catch(error => {
        throw error.syscall ? error : damaged(file);
    });
};

// Not node:readline, which reads far ahead of a slow consumer and so holds many photos at once.
async function* splitLines(chunks) {
    let rest = "";
    for await (const chunk of chunks) {
        const lines = chunk.toString("latin1").split("\n");
        lines[0] = rest + lines[0];
        rest = lines.pop();
        for (const line of lines) yield Buffer.from(line, "latin1").toString("utf8");
    }
}

/** Gives `consume` the lines, no faster than it takes them. Rejects if the file is not intact. */
export const readSealedFile = async (file, masterKey, consume) =>
    pipeline(...(await openDecrypted(file, masterKey)), createGunzip(), splitLines, consume);
