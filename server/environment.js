import { readFileSync } from "node:fs";
import { isIP } from "node:net";
import path from "node:path";
import { fileURLToPath } from "node:url";
import * as v from "valibot";
import { OperatorError } from "./OperatorError.js";

const BUILT_WEB_DIR = fileURLToPath(new URL("../dist/web", import.meta.url));
const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"];

const matching = (test, message) => v.optional(v.pipe(v.string(), v.check(test, message)));
const hasScheme = pattern => text => pattern.test(text) && URL.canParse(text);
const splitList = text => text.split(",").map(part => part.trim());
const isRange = text => isIP(text.replace(/\/[1-9]\d{0,2}$/, "")) > 0;

// No message quotes a value, because several of these hold passwords.
const variables = v.looseObject({
    PORT: matching(text => /^\d+$/.test(text) && text <= 65_535, "a number from 0 to 65535"),
    DATABASE_URL: matching(text => /^postgres(ql)?:\/\//.test(text), "a postgres:// address"),
    SMTP_URL: matching(hasScheme(/^smtps?:\/\//), "an smtp:// or smtps:// address"),
    TRUST_PROXY: matching(
        text => splitList(text).every(isRange),
        "the proxy's IP addresses or CIDR ranges, separated by commas",
    ),
    LOG_LEVEL: matching(text => LOG_LEVELS.includes(text), `one of ${LOG_LEVELS.join(", ")}`),
});

const readVariables = env => {
    const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
    const { success, output, issues } = v.safeParse(variables, given);
    if (success) return output;
    throw new OperatorError(`${v.getDotPath(issues[0])} must be ${issues[0].message}.`);
};

/** Where the data and its key are: all that the backup and restore commands need. */
export const storageSettings = env => {
    const given = readVariables(env);
    return {
        dataDir: path.resolve(given.DATA_DIR ?? "data"),
        databaseUrl: given.DATABASE_URL,
        masterKey: given.MASTER_KEY,
        keyFile: given.MASTER_KEY_FILE,
    };
};

const readTls = ({ TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile }) => {
    if (!certFile && !keyFile) return undefined;
    if (!certFile || !keyFile) throw new OperatorError("Set both TLS_CERT_FILE and TLS_KEY_FILE.");
    return { cert: readFileSync(certFile), key: readFileSync(keyFile) };
};

const mailSettings = ({ SMTP_URL: smtpUrl, MAIL_FROM: mailFrom }) => {
    if (smtpUrl && !mailFrom) {
        throw new OperatorError("Set MAIL_FROM to the address that mail is sent from.");
    }
    return { smtpUrl, mailFrom };
};

const backupDirOf = ({ BACKUP_DIR: chosen }, { dataDir }) =>
    chosen === "off" ? undefined : path.resolve(chosen ?? path.join(dataDir, "backups"));

/** startServer's options. The demo has a folder and a key of its own, and never sends mail. */
export const serverSettings = (env, { demo = false } = {}) => {
    const given = readVariables(env);
    const storage = storageSettings(env);
    return {
        ...(demo
            ? { demo, dataDir: `${storage.dataDir}-demo` }
            : { ...storage, ...mailSettings(given), backupDir: backupDirOf(given, storage) }),
        host: given.HOST,
        port: Number(given.PORT ?? 8080),
        publicUrl: given.PUBLIC_URL,
        tls: readTls(given),
        trustProxy: given.TRUST_PROXY && splitList(given.TRUST_PROXY),
        webDir: given.WEB_DIR ?? BUILT_WEB_DIR,
        supportContact: given.SUPPORT_CONTACT,
        logger: { level: given.LOG_LEVEL ?? "info", stream: process.stderr },
    };
};
