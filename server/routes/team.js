import * as v from "valibot";
import * as forms from "../../src/Protocol/signIn.js";
import { id } from "../../src/Rules/fields.js";
import { newBusiness } from "../../src/Rules/business/business.js";
import { SMALL_BODY_BYTES } from "../http/bodies.js";
import { createBusiness, setPlan } from "../team/businesses.js";
import { requestDeletion } from "../team/deletion.js";
import { acceptInvite, describeInvite, inviteMember } from "../team/invites.js";
import { changeMember, removeMember } from "../team/memberships.js";

const params = v.object({ id });

export default async function teamRoutes(app) {
    const { vault } = app;
    const forUsers = { onRequest: app.requireUser, bodyLimit: SMALL_BODY_BYTES };
    const forOwner = { onRequest: app.requireOwner, bodyLimit: SMALL_BODY_BYTES };
    const answerEmpty = work => async request => {
        await work(request);
        return {};
    };

    app.post(
        "/businesses",
        {
            ...forUsers,
            schema: { summary: "Create a business", body: newBusiness, reply: "`{ id }`" },
            preHandler: app.limit("businessesPerUser"),
        },
        async ({ session, body }) => ({ id: await createBusiness(vault, session.userId, body) }),
    );

    app.post(
        "/invites/describe",
        {
            bodyLimit: SMALL_BODY_BYTES,
            schema: {
                summary: "What an invite's token is for",
                body: forms.linkProof,
                reply: "`{ businessName, role }`",
            },
            ...app.limitFailures("signInFailuresPerNetwork"),
        },
        ({ body }) => describeInvite(app, body.token),
    );

    app.post(
        "/invites/accept",
        {
            ...forUsers,
            schema: {
                summary: "Accept an invite by its token, or by its id with a proven address",
                body: forms.inviteClaim,
                reply: "`{ businessId }`",
            },
            preHandler: app.limit("acceptsPerUser"),
        },
        async ({ session, body }) => ({
            businessId: await acceptInvite(app, session.userId, body),
        }),
    );

    app.post(
        "/invites",
        {
            ...forOwner,
            schema: {
                summary: "Invite someone by email (owner)",
                body: forms.invitation,
                reply: "`{ id, token, link, mailed }`",
            },
            preHandler: app.limit("invitesPerUser"),
        },
        ({ member, body }) => inviteMember(app, member, body),
    );

    app.patch(
        "/members/:id",
        {
            ...forOwner,
            schema: {
                summary: "Change a role or locations (owner)",
                params,
                body: forms.memberChange,
            },
        },
        answerEmpty(({ member, params, body }) => changeMember(vault, member, params.id, body)),
    );

    app.delete(
        "/members/:id",
        { ...forOwner, schema: { summary: "Remove a member or an invite (owner)", params } },
        answerEmpty(({ member, params }) => removeMember(vault, member, params.id)),
    );

    app.post(
        "/plan",
        { ...forOwner, schema: { summary: "Record the plan (owner)", body: forms.planChoice } },
        answerEmpty(({ member, body }) => setPlan(vault, member, body.plan)),
    );

    app.post(
        "/deletion-request",
        {
            ...forOwner,
            schema: { summary: "Delete the business and sign its members out (owner)" },
        },
        answerEmpty(({ member }) => requestDeletion(app, member.businessId)),
    );
}
