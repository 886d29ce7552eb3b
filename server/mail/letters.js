// Letters are plain text, and what users typed stays out of the subject.

export const signInLetter = ({ to, link, minutes }) => ({
    to,
    link,
    subject: "Your Shop POS sign-in link",
    text:
        `Open this link to sign in to Shop POS:\n\n${link}\n\n` +
        `It works once, within ${minutes} minutes. If you did not ask for it, ignore this message.\n`,
});

export const inviteLetter = ({ to, link, days, businessName, role }) => ({
    to,
    link,
    subject: "You are invited to a shop on Shop POS",
    text:
        `You are invited to join "${businessName}" on Shop POS as its ${role}:\n\n${link}\n\n` +
        `The link works once, within ${days} days. If you do not know this shop, ignore this message.\n`,
});
