import { sql } from "kysely";

const required = column => column.notNull();
const counter = column => column.notNull().defaultTo(0);

const alter = async ({ schema }, dialect) => {
    const bytes = dialect === "postgres" ? "bytea" : "blob";
    const table = (name, key) =>
        schema.createTable(name).addPrimaryKeyConstraint(`${name}_key`, key);
    const businessTable = (name, key) =>
        table(name, ["businessId", ...key]).addColumn("businessId", "text", required);
    const keyOnly = builder =>
        dialect === "sqlite" ? builder.modifyEnd(sql`without rowid`) : builder;
    const index = (name, columns) =>
        schema
            .createIndex([name, ...columns].join("_"))
            .on(name)
            .columns(columns);

    const statements = [
        table("users", ["id"])
            .addColumn("id", "text", required)
            .addColumn("passwordHash", "text")
            .addColumn("emailVerified", "integer", counter)
            .addColumn("sealed", bytes, required),
        table("sessions", ["id"])
            .addColumn("id", "text", required)
            .addColumn("userId", "text", required)
            .addColumn("generation", "integer", counter)
            .addColumn("provenAt", "bigint")
            .addColumn("expiresAt", "bigint", required),
        index("sessions", ["userId"]),
        table("signInLinks", ["tokenHash"])
            .addColumn("tokenHash", "text", required)
            .addColumn("expiresAt", "bigint", required)
            .addColumn("sealed", bytes, required),
        table("attempts", ["id"])
            .addColumn("id", "text", required)
            .addColumn("count", "integer", required)
            .addColumn("expiresAt", "bigint", required),

        table("businesses", ["id"])
            .addColumn("id", "text", required)
            .addColumn("version", "bigint", counter)
            .addColumn("devices", "integer", counter)
            .addColumn("foldedVersion", "bigint", counter)
            .addColumn("deletionRequestedAt", "bigint"),
        businessTable("memberships", ["id"])
            .addColumn("id", "text", required)
            .addColumn("userId", "text")
            .addColumn("role", "text", required)
            .addColumn("locationIds", "text", required)
            .addColumn("status", "text", required)
            .addColumn("inviteeId", "text")
            .addColumn("tokenHash", "text")
            .addColumn("expiresAt", "bigint"),
        index("memberships", ["userId", "businessId"]).unique(),
        index("memberships", ["inviteeId"]),
        index("memberships", ["tokenHash"]),
        businessTable("photos", ["id"])
            .addColumn("id", "text", required)
            .addColumn("owner", "text", required)
            .addColumn("sealed", bytes, required),

        businessTable("rows", ["kind", "id"])
            .addColumn("kind", "text", required)
            .addColumn("id", "text", required)
            .addColumn("version", "bigint", required)
            .addColumn("active", "integer", required)
            .addColumn("sealed", bytes, required),
        index("rows", ["businessId", "version"]),
        index("rows", ["businessId", "kind", "active"]),
        businessTable("documents", ["version"])
            .addColumn("version", "bigint", required)
            .addColumn("id", "text", required)
            .addColumn("at", "bigint", required)
            .addColumn("sealed", bytes, required),
        index("documents", ["businessId", "id"]).unique(),
        keyOnly(
            businessTable("links", ["targetId", "documentId"])
                .addColumn("targetId", "text", required)
                .addColumn("documentId", "text", required),
        ),
        keyOnly(
            businessTable("codes", ["hash"])
                .addColumn("hash", "text", required)
                .addColumn("productId", "text", required),
        ),
        businessTable("refusals", ["id"])
            .addColumn("id", "text", required)
            .addColumn("revision", "integer", required)
            .addColumn("sealed", bytes, required),
    ];
    for (const statement of statements) await statement.execute();
};

export default { alter };
