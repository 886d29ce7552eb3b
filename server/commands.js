import { once } from "node:events";
import { linkRequest } from "../src/Protocol/signIn.js";
import { parse } from "../src/Rules/fields.js";
import { backUp } from "./backup/backup.js";
import { issueMoveCode, MOVE_CODE_DAYS } from "./backup/moveCode.js";
import { restore } from "./backup/restore.js";
import { MINUTE } from "./durations.js";
import { serverSettings, storageSettings } from "./environment.js";
import { hasWebBuild } from "./http/webApp.js";
import { LINK_LIFETIME, makeSignInLink } from "./signIn/magicLinks.js";
import { startServer } from "./start.js";
import { keyPathOf, requireMasterKey } from "./storage/masterKey.js";
import { openVault } from "./storage/openVault.js";

const print = (...lines) => console.log(lines.filter(Boolean).join("\n"));

const keyPlace = settings => (settings.masterKey ? "MASTER_KEY" : keyPathOf(settings));

export const serveCommand = async ({ demo }) => {
    const settings = serverSettings(process.env, { demo });
    if (demo) print("Opening the demo shop. The first time, its made-up trade takes a moment.");
    const server = await startServer(settings);
    const stopped = Promise.race(["SIGINT", "SIGTERM"].map(signal => once(process, signal)));
    // npm passes on the Ctrl+C that the terminal has already sent, so it arrives twice.
    process.on("SIGINT", () => {});

    print(
        `Shop POS is running at ${settings.publicUrl ?? server.url}`,
        demo
            ? `This is the demo shop, kept in ${settings.dataDir}. Welcome lists its sign-ins.`
            : `Keep a copy of ${keyPlace(settings)}: no data or backup can be read without it.`,
        !settings.smtpUrl && "No SMTP_URL is set, so sign-in and invite links are printed here.",
        !hasWebBuild(settings.webDir) &&
            `${settings.webDir} holds no app, so only the API is served.`,
    );

    await stopped;
    await server.close();
    server.app.log.info("stopped");
};

/** Runs `work(vault, settings)` on the data of a server that has been started before. */
const withVault = async work => {
    const settings = serverSettings(process.env);
    requireMasterKey(settings);
    const vault = await openVault(settings);
    return work(vault, settings).finally(vault.close);
};

export const linkCommand = (_options, address) =>
    withVault(async (vault, { publicUrl, port }) => {
        const { email } = parse(linkRequest, { email: address });
        const { origin } = new URL(publicUrl ?? `http://127.0.0.1:${port}`);
        print(
            await makeSignInLink({ vault, clock: Date.now, publicUrl: () => origin }, email),
            `This signs ${email} in, once, within ${LINK_LIFETIME / MINUTE} minutes. Give it to nobody else.`,
        );
    });

export const backupCommand = async (_options, file) => {
    const settings = storageSettings(process.env);
    const { businesses, documents, photos } = await backUp(settings, file);
    print(
        `Wrote and checked ${file} (businesses: ${businesses}, records: ${documents}, photos: ${photos}).`,
        `Restoring it needs ${keyPlace(settings)}. Keep a copy of that key, apart from the backups.`,
    );
};

export const restoreCommand = async (_options, file) => {
    const { madeAt, businesses, keptDeleted } = await restore(storageSettings(process.env), file);
    print(
        `Restored the backup of ${new Date(madeAt).toISOString()} (businesses: ${businesses}).`,
        "Everyone is signed out. As they sign in, their devices send back all that came after the backup.",
        "An owner's device also repeats removals and demotions. Ask each owner to look at Team: later invites and promotions must be made again.",
        "Passwords are as they were at the backup, and anyone who registered since must do so again.",
        ...keptDeleted.map(id => `Business ${id} was deleted after the backup, and stays deleted.`),
    );
};

export const moveCodeCommand = () =>
    withVault(async vault =>
        print(
            await issueMoveCode(vault),
            `An owner types this on their phone, once, within ${MOVE_CODE_DAYS} days, to put their shop on this server.`,
        ),
    );
