import { randomBytes } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import pg from "pg";

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const queryPostgres = async (text, values) => {
    const client = new pg.Client(POSTGRES_URL);
    await client.connect();
    try {
        return (await client.query(text, values)).rows;
    } finally {
        await client.end();
    }
};

/**
 * An empty place for a server's data: a temporary folder, and on PostgreSQL a schema of its own.
 * `settings` go to startServer and `env` to the command line.
 */
export const createTestStorage = async ({ postgres = Boolean(POSTGRES_URL) } = {}) => {
    const dataDir = mkdtempSync(path.join(tmpdir(), "shop-pos-"));
    const schema = `test_${randomBytes(8).toString("hex")}`;
    let databaseUrl;
    if (postgres) {
        await queryPostgres(`create schema ${schema}`);
        const url = new URL(POSTGRES_URL);
        url.searchParams.set("options", `--search_path=${schema}`);
        url.searchParams.set("application_name", schema);
        databaseUrl = url.href;
    }
    return {
        schema,
        settings: { dataDir, databaseUrl },
        env: { DATA_DIR: dataDir, DATABASE_URL: databaseUrl ?? "" },
        async remove() {
            rmSync(dataDir, { recursive: true, force: true });
            if (postgres) await queryPostgres(`drop schema ${schema} cascade`);
        },
    };
};
