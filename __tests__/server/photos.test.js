import { PHOTO_BYTES } from "../../server/routes/photos.js";
import { jpegOf, openBusiness, putPhoto, refused } from "../support/people.js";
import { startTestServer } from "../support/server.js";

let server;
let owner;

beforeAll(async () => {
    server = await startTestServer();
    owner = await openBusiness(server, "owner@example.com");
});
afterAll(() => server.close());

const getPhoto = (as, id) => server.call("GET", `/photos/${id}`, { as });

test("a photo can be sent again, but never replaced or relabelled", async () => {
    expect((await putPhoto(server, owner, "bill", "first", "expense")).status).toBe(200);
    expect((await putPhoto(server, owner, "bill", "first", "expense")).status).toBe(200);
    const taken = refused(409, "photoTaken");
    expect(await putPhoto(server, owner, "bill", "second", "expense")).toMatchObject(taken);
    expect(await putPhoto(server, owner, "bill", "first", "product")).toMatchObject(taken);
    expect((await getPhoto(owner, "bill")).body).toEqual({ data: jpegOf("first") });
});

test("each business has its own ids", async () => {
    const other = await openBusiness(server, "other@example.com");
    await putPhoto(server, owner, "records", "ours");
    expect(await getPhoto(other, "records")).toMatchObject(refused(404, "photoNotFound"));
    expect((await putPhoto(server, other, "records", "theirs")).status).toBe(200);
    expect((await getPhoto(owner, "records")).body.data).toBe(jpegOf("ours"));
});

test("the size limit is exact", async () => {
    const largest = "x".repeat(PHOTO_BYTES - Buffer.byteLength(jpegOf(""), "base64"));
    expect((await putPhoto(server, owner, "largest", largest)).status).toBe(200);
    expect(await putPhoto(server, owner, "over", `${largest}x`)).toMatchObject(
        refused(413, "photoTooLarge"),
    );
});

test.each([
    ["nothing", ""],
    ["an SVG", btoa("<svg></svg>")],
    ["a JPEG cut short", jpegOf("some picture").slice(0, 12)],
])("%s is refused", async (_what, data) => {
    const reply = await server.call("PUT", "/photos/bad", {
        as: owner,
        body: { data, owner: "product" },
    });
    expect(reply).toMatchObject(refused(422, "notJpeg"));
});
