import { randomBytes } from "node:crypto";
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { OperatorError } from "../OperatorError.js";

const KEY_BYTES = 32;

export const newMasterKey = () => randomBytes(KEY_BYTES);

export const keyPathOf = ({ keyFile, dataDir }) => keyFile ?? path.join(dataDir, "master.key");

const decode = (text, source) => {
    if (!/^[0-9a-f]{64}$/i.test(text.trim())) {
        throw new OperatorError(`${source} is not a master key: it must be 64 hexadecimal digits.`);
    }
    return Buffer.from(text.trim(), "hex");
};

/** The key from the settings or from its file, or null when there is none yet. */
export const findMasterKey = settings => {
    if (settings.masterKey) return decode(settings.masterKey, "MASTER_KEY");
    const file = keyPathOf(settings);
    return existsSync(file) ? decode(readFileSync(file, "utf8"), file) : null;
};

export const requireMasterKey = settings => {
    const masterKey = findMasterKey(settings);
    if (masterKey) return masterKey;
    throw new OperatorError(
        `The master key is missing: the data cannot be read without it. Put your copy at ` +
            `${keyPathOf(settings)}, or set MASTER_KEY. Nothing was changed.`,
    );
};

export const wrongKeyError = subject =>
    new OperatorError(
        `The master key is not the one that ${subject} was made with. Nothing was changed.`,
    );

/** Linking a finished file into place never replaces a key, even when two processes race. */
export const createMasterKey = settings => {
    const file = keyPathOf(settings);
    const draft = `${file}.${randomBytes(6).toString("hex")}`;
    mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
    writeFileSync(draft, `${newMasterKey().toString("hex")}\n`, { mode: 0o600, flush: true });
    try {
        linkSync(draft, file);
    } catch (error) {
        if (error.code !== "EEXIST") throw error;
    } finally {
        rmSync(draft);
    }
    return findMasterKey(settings);
};
