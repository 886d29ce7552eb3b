import { Kysely, PostgresDialect, sql } from "kysely";
import pg from "pg";

const QUERY_TIMEOUT_MS = 60_000;

/** pg gives up on a query but keeps its connection, on which every later query would then wait. */
class Client extends pg.Client {
    async query(...args) {
        try {
            return await super.query(...args);
        } catch (error) {
            if (error.message === "Query read timeout") this.end();
            throw error;
        }
    }
}

const connect = databaseUrl => {
    const types = new pg.TypeOverrides();
    types.setTypeParser(pg.types.builtins.INT8, Number);
    types.setTypeParser(pg.types.builtins.NUMERIC, Number);
    const pool = new pg.Pool({
        connectionString: databaseUrl,
        connectionTimeoutMillis: 10_000,
        query_timeout: QUERY_TIMEOUT_MS,
        Client,
        keepAlive: true,
        types,
    });
    // A lost connection fails the query that needs it. Its event, if unheard, would end the process.
    const ignore = () => {};
    pool.on("error", ignore);
    pool.on("connect", client => client.on("error", ignore));
    return new Kysely({ dialect: new PostgresDialect({ pool }) });
};

export const postgresBackend = ({ databaseUrl }) => ({
    dialect: "postgres",
    async holdsData() {
        const db = connect(databaseUrl);
        try {
            const { rows } = await sql`select to_regclass('settings') as found`.execute(db);
            return rows[0].found !== null;
        } finally {
            await db.destroy();
        }
    },
    open() {
        const db = connect(databaseUrl);
        return { db, aside: work => work(db) };
    },
});
