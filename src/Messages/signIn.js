/** The server's refusals about accounts, teams and requests. */
export default {
    400: {
        malformedRequest: "The server could not read this request.",
        businessNotChosen: "You belong to several businesses. Choose one.",
        linkExpired: "This link has expired or was already used. Ask for a new one.",
        inviteExpired: "This invite has expired or was already used. Ask the owner for a new one.",
    },
    401: {
        wrongCredentials: "The email or the password is wrong.",
        signedOut: "You have been signed out. Sign in again.",
        otherServer: "The server at this address is not the one that you signed in to.",
    },
    403: {
        notLastPassword: "That is not the password that you last used on this device.",
        wrongPassword: "That is not your current password.",
        notAMember: "You are not a member of this business.",
        emailNotProven: "Open the invite's link, or sign in with a link sent to your email first.",
        httpsRequired: "This server answers only over https://.",
    },
    404: {
        noSuchRoute: "The server has nothing at this address.",
        memberNotFound: "This person is no longer on the team.",
        photoNotFound: "This photo has not reached the server yet.",
    },
    409: {
        emailTaken: "This email already has an account. Sign in, or ask for a sign-in link.",
        alreadyMember: "This person is already on the team.",
        ownerStays: "The owner cannot be removed or given another role.",
        photoTaken: "Another photo already has this id.",
    },
    410: { businessDeleted: "This business has been deleted at its owner's request." },
    413: {
        requestTooLarge: "That is too much to send at once.",
        photoTooLarge: "A photo can be at most {{limit}} MB.",
    },
    415: { notJson: "The server takes only JSON." },
    422: {
        shortPassword: "Use at least {{limit}} characters.",
        badRole: "Choose manager, cashier or accountant.",
        noLocations: "Choose at least one location.",
        notYourLocation: "That location has not reached the server. Sync, then try again.",
        notJpeg: "A photo must be a JPEG image.",
    },
    429: { tooManyAttempts: "Too many tries. Wait {{minutes}} min, then try again." },
    503: {
        serverBusy: "The server cannot reach its data just now. Try again in a moment.",
        mailFailed: "The server could not send the email. Try again later.",
    },
};
