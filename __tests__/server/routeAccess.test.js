import { ROLES } from "../../src/Rules/business/roles.js";
import {
    hire,
    invite,
    jpegOf,
    openBusiness,
    putPhoto,
    refused,
    succeed,
} from "../support/people.js";
import { startTestServer } from "../support/server.js";

const OPEN_ROUTES = [
    "GET /health",
    "GET /openapi.json",
    "POST /auth/login",
    "POST /auth/logout",
    "POST /auth/magic-link",
    "POST /auth/magic-link/verify",
    "POST /auth/refresh",
    "POST /auth/register",
    "POST /invites/describe",
];
const USER_ROUTES = [
    "GET /me",
    "POST /auth/password",
    "POST /businesses",
    "POST /invites/accept",
    "POST /sync/move-in",
];

let server;
let stranger;
let pending;
const team = {};
const routes = [];

beforeAll(async () => {
    const prepare = app =>
        app.addHook("onRoute", ({ method, url }) => {
            if (method !== "HEAD") routes.push(`${method} ${url}`);
        });
    server = await startTestServer({ prepare });
    team.owner = await openBusiness(server, "owner@example.com");
    for (const role of ROLES.slice(1)) {
        team[role] = await hire(server, team.owner, `${role}@example.com`, role);
    }
    stranger = await openBusiness(server, "stranger@example.com");
    pending = await invite(server, team.owner, "pending@example.com");
    await putPhoto(server, team.owner, "shelf", "a shelf");
    await putPhoto(server, team.owner, "receipt", "a receipt", "expense");
});
afterAll(() => server.close());

const callRoute = (route, as) => server.call(...route.replace(":id", "shelf").split(" "), { as });

test("every route but the open ones needs a sign-in", async () => {
    const open = [];
    for (const route of routes) {
        if ((await callRoute(route)).status !== 401) open.push(route);
    }
    expect(open.sort()).toEqual(OPEN_ROUTES);
});

test("no route lets one business's owner into another", async () => {
    const businessRoutes = routes.filter(
        route => ![...OPEN_ROUTES, ...USER_ROUTES].includes(route),
    );
    expect(businessRoutes).toContain("GET /sync/pull");
    for (const route of businessRoutes) {
        const reply = await callRoute(route, { ...stranger, businessId: team.owner.businessId });
        expect({ route, ...reply }).toMatchObject({ route, ...refused(403, "notAMember") });
    }
});

test("the OpenAPI description has every route, with its guard and its request's shape", async () => {
    const { paths } = await succeed(server, "GET", "/openapi.json");
    for (const route of routes) {
        const [method, url] = route.replace(":id", "{id}").split(" ");
        expect({ route, ...paths[url]?.[method.toLowerCase()] }).toMatchObject({
            route,
            summary: expect.any(String),
            security: OPEN_ROUTES.includes(route) ? [] : [{ bearer: [] }],
        });
    }
    expect(
        paths["/auth/register"].post.requestBody.content["application/json"].schema,
    ).toMatchObject({
        required: ["email", "password"],
        properties: { password: { type: "string", minLength: 8 } },
    });
});

const OWNER = ["owner"];
const OFFICE = ["owner", "manager", "accountant"];
const photo = owner => ({ data: jpegOf("new"), owner });

// In this order, since the last one closes the business.
describe.each(
    [
        ["GET", "/photos/shelf", ROLES],
        ["GET", "/photos/receipt", OFFICE],
        ["PUT", "/photos/new-product", ["owner", "manager"], () => photo("product")],
        ["PUT", "/photos/new-expense", OFFICE, () => photo("expense")],
        ["POST", "/sync/give-back", OWNER],
        ["POST", "/export", OWNER],
        ["GET", "/export", OWNER],
        ["POST", "/plan", OWNER, () => ({ plan: "pro" })],
        [
            "POST",
            "/invites",
            OWNER,
            () => ({
                email: "new@example.com",
                role: "cashier",
                locationIds: team.owner.locationIds,
            }),
        ],
        ["PATCH", "/members/:id", OWNER, () => ({ role: "manager" })],
        ["DELETE", "/members/:id", OWNER],
        ["POST", "/deletion-request", OWNER],
    ].map(([method, path, allowed, body]) => ({ method, path, allowed, body })),
)("$method $path", ({ method, path, allowed, body }) => {
    test.each(ROLES.toReversed())("as %s", async role => {
        const url = path.replace(":id", pending.id);
        const reply = await server.call(method, url, { as: team[role], body: body?.() });
        expect(reply).toMatchObject(
            allowed.includes(role) ? { status: 200 } : refused(403, "forbidden"),
        );
    });
});
