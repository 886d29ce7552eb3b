#!/usr/bin/env node
import { parseArgs } from "node:util";
import {
    backupCommand,
    linkCommand,
    moveCodeCommand,
    restoreCommand,
    serveCommand,
} from "../server/commands.js";
import { OperatorError } from "../server/OperatorError.js";
import { VERSION } from "../server/version.js";

const HELP = `Shop POS ${VERSION}: the server, with the app for browsers.

Usage:
  shop-pos [serve] [--demo]   Serve the API and the app. --demo opens a made-up shop
                              in a folder of its own (data-demo).
  shop-pos backup FILE        Write an encrypted backup. The server may keep running.
  shop-pos restore FILE       Replace ALL data with a backup, and sign everyone out.
  shop-pos link EMAIL         Print a sign-in link, for someone who forgot their password.
  shop-pos move-code          Print a one-time code with which an owner puts the shop
                              on their phone onto this server.
  shop-pos --help | --version

Settings, from the environment:
  PORT, HOST                  Where to listen (8080, 127.0.0.1).
  DATA_DIR                    The folder of the database and its key (./data).
  DATABASE_URL                Use PostgreSQL in place of SQLite.
  BACKUP_DIR                  Where the daily backups go (DATA_DIR/backups), or "off".
  MASTER_KEY, MASTER_KEY_FILE The key, or its file (DATA_DIR/master.key, made at first start).
  PUBLIC_URL                  The https:// address that people open. Links are made from it.
  TLS_CERT_FILE, TLS_KEY_FILE Speak HTTPS with this certificate.
  TRUST_PROXY                 Addresses of the proxy that speaks HTTPS instead.
  SMTP_URL, MAIL_FROM         Send mail. Without them, links are printed on the console.
  SUPPORT_CONTACT             The help address that the app shows.
  WEB_DIR                     The browser build to serve (dist/web in this package).
  LOG_LEVEL                   debug, info, warn, error or silent (info). Logs go to stderr.`;

const OPTIONS = {
    demo: { type: "boolean" },
    help: { type: "boolean", short: "h" },
    version: { type: "boolean" },
};

const COMMANDS = new Map([
    ["serve", { run: serveCommand, operands: 0 }],
    ["backup", { run: backupCommand, operands: 1 }],
    ["restore", { run: restoreCommand, operands: 1 }],
    ["move-code", { run: moveCodeCommand, operands: 0 }],
    ["link", { run: linkCommand, operands: 1 }],
]);

const main = async () => {
    const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
    if (values.help) return console.log(HELP);
    if (values.version) return console.log(VERSION);

    const [name = "serve", ...operands] = positionals;
    const command = COMMANDS.get(name);
    if (command?.operands !== operands.length || (values.demo && name !== "serve")) {
        throw new OperatorError(
            "Use serve [--demo], backup FILE, restore FILE, link EMAIL or move-code. See --help.",
        );
    }
    return command.run(
        { demo: values.demo && (await import("../tools/demo/prepareDemo.js")).prepareDemo },
        ...operands,
    );
};

// An error with a code comes from the system or the database. Any other is a bug: show its stack.
const explain = error => {
    if (error.code === "EADDRINUSE")
        return `Port ${error.port} is in use. Choose another with PORT.`;
    return error instanceof OperatorError || error.code ? error.message || error.code : error.stack;
};

await main().catch(error => {
    console.error(`shop-pos: ${explain(error)}`);
    process.exitCode = 1;
});
