import swagger from "@fastify/swagger";
import { toJsonSchema } from "@valibot/to-json-schema";
import { VERSION } from "../version.js";

const REQUEST_PARTS = ["body", "querystring", "params"];

const BUSINESS_HEADER = {
    type: "object",
    properties: {
        "X-Business-Id": {
            type: "string",
            description: "The business meant. Optional for a user who belongs to only one.",
        },
    },
};

const REFUSAL = {
    description: "A refusal (4xx), or a fault that is worth retrying (5xx).",
    type: "object",
    required: ["code", "message"],
    properties: {
        code: { type: "string" },
        message: { type: "string" },
        params: { type: "object" },
        field: { type: "string", nullable: true },
    },
};

// Checks written as functions have no JSON Schema form: they are left out and still enforced.
const describeShape = schema =>
    toJsonSchema(schema, { target: "openapi-3.0", errorMode: "ignore" });

/**
 * Describes each route from what it really runs: its valibot schemas and its guards. A route adds
 * `schema.summary`, and `schema.reply` to say what it answers.
 */
export const addOpenApi = async app => {
    const transform = ({ schema = {}, url, route }) => {
        const guards = [route.onRequest].flat();
        const forMembers = guards.includes(app.requireMember);
        const shapes = REQUEST_PARTS.filter(part => schema[part]);
        return {
            url,
            schema: {
                summary: schema.summary,
                hide: schema.hide,
                ...Object.fromEntries(shapes.map(part => [part, describeShape(schema[part])])),
                ...(forMembers && { headers: BUSINESS_HEADER }),
                security: forMembers || guards.includes(app.requireUser) ? [{ bearer: [] }] : [],
                response: {
                    200: { description: schema.reply ?? "`{}`", type: "object" },
                    default: REFUSAL,
                },
            },
        };
    };

    await app.register(swagger, {
        openapi: {
            info: { title: "Shop POS", version: VERSION },
            components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
        },
        transform,
    });

    const schema = { summary: "This description", reply: "An OpenAPI 3.0 document." };
    app.get("/openapi.json", { schema }, async () => app.swagger());
};
