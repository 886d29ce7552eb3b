import { Factory, SQLITE_ROW } from "@journeyapps/wa-sqlite";
import loadWasm from "@journeyapps/wa-sqlite/dist/mc-wa-sqlite.mjs";
import wasmUrl from "@journeyapps/wa-sqlite/dist/mc-wa-sqlite.wasm?url";
import { expose } from "comlink";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import { readSecret } from "../keystore.web";
import { SQLITE_PRAGMAS } from "../sqlitePragmas";
import { openSqliteFiles } from "./SqliteFiles";

const CACHED_STATEMENTS = 500;

// Chromium asks the page's thread whether a worker may use files, which takes until that one is free.
navigator.storage.getDirectory().catch(() => {});
const loading = loadWasm({ locateFile: () => wasmUrl });

let wasm;
let sqlite;
let files;
let db;

const statements = new LRUCache({
    max: CACHED_STATEMENTS,
    dispose: statement => sqlite.finalize(statement),
});

const prepare = async sql => {
    for await (const statement of sqlite.statements(db, sql, { unscoped: true })) {
        statements.set(sql, statement);
        return statement;
    }
    throw new Error("The SQL holds no statement.");
};

// wa-sqlite binds a whole number past 32 bits as REAL unless it is a BigInt.
const bindable = value =>
    Number.isSafeInteger(value) && value !== (value | 0) ? BigInt(value) : value;

const encoder = new TextEncoder();
const SHORT_TEXT = 64;
const UNTIL_ZERO = -1;
const CALLER_FREES = 0;

const roomFor = value => (typeof value === "string" ? value.length * 3 + 1 : 0);

/** Writes UTF-8 and returns its length. For an id or a date, a loop is quicker than the encoder. */
const writeText = (text, address) => {
    const heap = wasm.HEAPU8;
    let n = 0;
    if (text.length <= SHORT_TEXT)
        for (; n < text.length && text.charCodeAt(n) < 0x80; n++)
            heap[address + n] = text.charCodeAt(n);
    if (n === text.length) return n;
    return encoder.encodeInto(text, heap.subarray(address, address + roomFor(text))).written;
};

// wa-sqlite would make a buffer and an allocation for each text, and a first sync binds millions.
const bind = (statement, params, address) =>
    params.forEach((value, index) => {
        if (typeof value !== "string")
            return void sqlite.bind(statement, index + 1, bindable(value));
        const written = writeText(value, address);
        wasm.HEAPU8[address + written] = 0;
        wasm._sqlite3_bind_text(statement, index + 1, address, UNTIL_ZERO, CALLER_FREES);
        address += written + 1;
    });

const all = async (sql, params = []) => {
    const statement = statements.get(sql) ?? (await prepare(sql));
    const rows = [];
    const texts = wasm._sqlite3_malloc(params.reduce((bytes, value) => bytes + roomFor(value), 1));
    if (!texts) throw new Error("SQLite is out of memory.");
    try {
        bind(statement, params, texts);
        let columns;
        while ((await sqlite.step(statement)) === SQLITE_ROW) {
            columns ??= sqlite.column_names(statement);
            const row = {};
            columns.forEach((column, index) => (row[column] = sqlite.column(statement, index)));
            rows.push(row);
        }
        return rows;
    } finally {
        // Resetting repeats the failed step's error, which is already being thrown.
        await sqlite.reset(statement).catch(() => {});
        sqlite.clear_bindings(statement);
        wasm._sqlite3_free(texts);
    }
};

// A busy worker outlives its page by a moment and keeps the files open, so each worker holds this
// lock until it ends, and the next one waits for it.
const waitForFiles = folder =>
    new Promise(held => navigator.locks.request(`${folder} files`, () => new Promise(held)));

const takeFiles = async folder => {
    await waitForFiles(folder);
    wasm = await loading;
    sqlite = Factory(wasm);
    files = await openSqliteFiles(folder, wasm);
};

let takingFiles;

const openFile = async ({ folder, key }) => {
    await (takingFiles ??= takeFiles(folder));
    sqlite.vfs_register(files, true);
    wasm.ccall("sqlite3mc_vfs_create", "number", ["string", "number"], [folder, 1]);
    db = await sqlite.open_v2("main.db");
    await sqlite.exec(db, `PRAGMA key = '${key.replaceAll("'", "''")}'`);
    // This file system has no shared memory, which WAL does without only under an exclusive lock.
    await sqlite.exec(db, "PRAGMA locking_mode = EXCLUSIVE");
    for (const pragma of SQLITE_PRAGMAS) await sqlite.exec(db, pragma);
};

let opening;
const open = options => (opening ??= openFile(options));

const openAhead = async ({ folder, secret }) => {
    const [key] = await Promise.all([readSecret(secret), (takingFiles = takeFiles(folder))]);
    if (key) await open({ folder, key });
};

const close = async () => {
    statements.clear();
    if (db) await sqlite.close(db);
    await files?.close();
};

// Stepping is asynchronous, so two calls would otherwise share one cached statement.
const inTurn = pLimit(1);

// SQLite may have rolled back by itself, and would then commit each later write on its own.
let failedWrite = null;

const unlessFailed = (sql, params) => {
    if (sql === "ROLLBACK") failedWrite = null;
    return failedWrite ? Promise.reject(failedWrite) : all(sql, params);
};

// The writes of a transaction get no answer. Nor does an `expected` file, whose failure `open` reports.
addEventListener("message", ({ data: { writes = [], expected } }) => {
    if (expected) openAhead(expected).catch(() => {});
    for (const write of writes) {
        inTurn(() => unlessFailed(...write).catch(error => (failedWrite = error)));
    }
});

expose({
    open: options => inTurn(open, options),
    all: (sql, params) => inTurn(unlessFailed, sql, params),
    run: async (sql, params) => void (await inTurn(unlessFailed, sql, params)),
    close: () => inTurn(close),
});
