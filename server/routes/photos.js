import * as v from "valibot";
import { id } from "../../src/Rules/fields.js";
import { insist } from "../../src/Rules/Refusal.js";
import { can } from "../../src/Rules/business/roles.js";

const MEGABYTES = 2;
export const PHOTO_BYTES = MEGABYTES * 1024 * 1024;

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_END = Buffer.from([0xff, 0xd9]);
const WRITE_PERMISSION = {
    product: "manageProducts",
    expense: "recordMoney",
    delivery: "manageStock",
};

const params = v.object({ id });
const upload = v.object({
    data: v.pipe(v.string("required"), v.description("A JPEG image, in base64")),
    owner: v.picklist(Object.keys(WRITE_PERMISSION)),
});

const decodeJpeg = data => {
    insist(Buffer.byteLength(data, "base64") <= PHOTO_BYTES, "photoTooLarge", { limit: MEGABYTES });
    const bytes = Buffer.from(data, "base64");
    insist(bytes.subarray(0, 3).equals(JPEG_START) && bytes.includes(JPEG_END), "notJpeg");
    return bytes;
};

export default async function photoRoutes(app) {
    const { vault } = app;
    const findPhoto = (businessId, id) =>
        vault.db
            .selectFrom("photos")
            .select(["owner", "sealed"])
            .where(eb => eb.and({ businessId, id }))
            .executeTakeFirst();

    app.put(
        "/photos/:id",
        {
            schema: { summary: "Store a photo, once for each id", params, body: upload },
            onRequest: app.requireMember,
        },
        async ({ member, params: { id }, body: { data, owner } }) => {
            const { businessId } = member;
            insist(can(member, WRITE_PERMISSION[owner]), "forbidden");
            const bytes = decodeJpeg(data);
            const keys = await vault.keysFor(businessId);
            await vault.db
                .insertInto("photos")
                .values({ businessId, id, owner, sealed: keys.seal(bytes) })
                .onConflict(conflict => conflict.doNothing())
                .execute();

            // Sending the same photo again is a retry. Anything else would replace a receipt.
            const stored = await findPhoto(businessId, id);
            const isSame = stored.owner === owner && keys.unsealBytes(stored.sealed).equals(bytes);
            insist(isSame, "photoTaken");
            return {};
        },
    );

    app.get(
        "/photos/:id",
        {
            schema: { summary: "Fetch a photo", params, reply: "`{ data }`, a JPEG in base64" },
            onRequest: app.requireMember,
        },
        async ({ member, params: { id } }) => {
            const photo = await findPhoto(member.businessId, id);
            insist(photo, "photoNotFound");
            insist(photo.owner === "product" || can(member, WRITE_PERMISSION.expense), "forbidden");
            const keys = await vault.keysFor(member.businessId);
            return { data: keys.unsealBytes(photo.sealed).toString("base64") };
        },
    );
}
