import * as v from "valibot";
import * as forms from "../../src/Protocol/signIn.js";
import { insist } from "../../src/Rules/Refusal.js";
import { redeemMagicLink, sendMagicLink } from "../signIn/magicLinks.js";
import { accountOverview } from "../signIn/overview.js";
import { registerWithPassword, replacePassword, signInWithPassword } from "../signIn/passwords.js";
import {
    endSession,
    isForeignToken,
    readAccessToken,
    readRefreshToken,
    renewSession,
    signedOut,
} from "../signIn/sessions.js";
import { SMALL_BODY_BYTES } from "../http/bodies.js";
import { describeRefusal } from "../http/errors.js";
import { deletedBusinessIdsOf } from "../team/deletion.js";

const SESSION =
    "`{ accessToken, refreshToken, user: { id, email, emailVerified, hasPassword, proof } }`";
const refreshBody = v.object({ refreshToken: v.string() });

export default async function authRoutes(app, { supportContact = null }) {
    const { db } = app.vault;
    const post = (url, options, handler) =>
        app.post(url, { bodyLimit: SMALL_BODY_BYTES, ...options }, handler);

    post(
        "/auth/register",
        {
            schema: { summary: "Create an account", body: forms.registration, reply: SESSION },
            preHandler: app.limit("registrationsPerNetwork"),
        },
        request => registerWithPassword(app, request.body),
    );

    post(
        "/auth/login",
        {
            schema: { summary: "Sign in with a password", body: forms.credentials, reply: SESSION },
            ...app.limitFailures("signInFailuresPerNetwork", "signInFailuresPerEmail"),
        },
        request => signInWithPassword(app, request.body),
    );

    post(
        "/auth/magic-link",
        {
            schema: {
                summary: "Mail a sign-in link",
                body: forms.linkRequest,
                reply: "`{ mailed }`, false on a server that sends no mail",
            },
            preHandler: app.limit("linksPerNetwork", "linksPerEmail"),
        },
        async request => ({ mailed: await sendMagicLink(app, request.body.email) }),
    );

    post(
        "/auth/magic-link/verify",
        {
            schema: {
                summary: "Sign in with a link's token",
                body: forms.linkProof,
                reply: `${SESSION}, and \`passwordDropped\``,
            },
            ...app.limitFailures("signInFailuresPerNetwork"),
        },
        request =>
            redeemMagicLink(app, request.body.token, readAccessToken(app, request)?.sessionId),
    );

    post(
        "/auth/refresh",
        {
            schema: {
                summary: "Trade a refresh token for new tokens",
                body: refreshBody,
                reply: `${SESSION}. A 401 is \`otherServer\`, or carries \`deletedBusinessIds\` for the device to wipe.`,
            },
        },
        async (request, reply) => {
            const claims = readRefreshToken(app, request.body.refreshToken);
            const renewed = claims && (await renewSession(app, claims));
            if (renewed) return renewed;
            insist(!isForeignToken(app, request.body.refreshToken), "otherServer");
            const deletedBusinessIds = claims ? await deletedBusinessIdsOf(db, claims.userId) : [];
            return reply.code(401).send({ ...describeRefusal(signedOut()), deletedBusinessIds });
        },
    );

    post("/auth/logout", { schema: { summary: "Sign out", body: refreshBody } }, async request => {
        const claims = readRefreshToken(app, request.body.refreshToken);
        if (claims) await endSession(db, claims.sessionId);
        return {};
    });

    post(
        "/auth/password",
        {
            schema: {
                summary: "Set a password. Just after a sign-in link, the current one is not needed",
                body: forms.passwordChange,
            },
            onRequest: app.requireUser,
            preHandler: app.limit("passwordChangesPerUser"),
        },
        async request => {
            await replacePassword(app, request.session, request.body);
            return {};
        },
    );

    app.get(
        "/me",
        {
            schema: {
                summary: "The signed-in user's businesses and invites",
                reply:
                    "`{ user, businesses: [{ id, name, role, locationIds }], " +
                    "invites: [{ id, businessName, role }], hasUnprovenInvite, deletedBusinessIds, supportContact }`",
            },
            onRequest: app.requireUser,
        },
        async ({ session }) => ({
            ...(await accountOverview(app, session.userId)),
            supportContact,
        }),
    );
}
