import * as v from "valibot";
import { DAY_MS } from "../Rules/dates.js";
import * as f from "../Rules/fields.js";
import { PLANS } from "../Rules/business/plans.js";
import { ROLES } from "../Rules/business/roles.js";

// What the account and team forms accept. The server checks requests with the same schemas.

export const PASSWORD_LENGTH = { min: 8, max: 200 };
export const INVITE_LIFETIME_MS = 14 * DAY_MS;
export const STAFF_ROLES = ROLES.filter(role => role !== "owner");

const EMAIL_LENGTH = 254;
const LOCATIONS_PER_MEMBER = 300;
const TOKEN_LENGTH = 200;

/** Lower case, so that one mailbox is one account. */
export const email = v.pipe(
    f.requiredText(EMAIL_LENGTH),
    v.toLowerCase(),
    v.rfcEmail("badEmail"),
    v.regex(/@.+\../, "badEmail"),
);

const typedPassword = v.pipe(v.string("required"), v.maxLength(PASSWORD_LENGTH.max, "tooLong"));
export const password = v.pipe(typedPassword, v.minLength(PASSWORD_LENGTH.min, "shortPassword"));

const token = f.requiredText(TOKEN_LENGTH);

export const registration = v.object({ email, password });
export const credentials = v.object({
    email,
    password: v.pipe(typedPassword, v.nonEmpty("required")),
});
export const linkRequest = v.object({ email });
export const linkProof = v.object({ token });
export const passwordChange = v.object({ currentPassword: v.nullish(typedPassword), password });

const role = v.picklist(STAFF_ROLES, "badRole");
const locationIds = v.pipe(
    v.array(f.id, "noLocations"),
    v.nonEmpty("noLocations"),
    v.maxLength(LOCATIONS_PER_MEMBER, "tooMany"),
    v.transform(ids => [...new Set(ids)]),
);

export const invitation = v.object({ email, role, locationIds });
export const memberChange = v.object({
    role: v.optional(role),
    locationIds: v.optional(locationIds),
});
export const inviteClaim = v.union([v.object({ token }), v.object({ inviteId: f.id })], "required");
export const planChoice = v.object({ plan: v.picklist(PLANS) });
