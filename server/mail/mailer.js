import nodemailer from "nodemailer";
import { isLoopback } from "../exposure.js";

const PATIENCE_MS = 8_000;

const consoleMailer = {
    onlyPrints: true,
    send: async ({ to, subject, link }) => console.log(`\n${subject} (for ${to}):\n  ${link}\n`),
};

/** The password and sign-in links leave this machine only under TLS, whatever the address asks for. */
export const secureSmtpUrl = smtpUrl => {
    const url = new URL(smtpUrl);
    if (isLoopback(url.hostname)) return smtpUrl;
    for (const option of ["ignoreTLS", "opportunisticTLS"]) url.searchParams.delete(option);
    url.searchParams.set("requireTLS", "true");
    return url.href;
};

/** Sends by SMTP, or prints each link on the console when no `smtpUrl` is set. */
export const createMailer = ({ smtpUrl, mailFrom }) => {
    if (!smtpUrl) return consoleMailer;
    const transport = nodemailer.createTransport({
        url: secureSmtpUrl(smtpUrl),
        connectionTimeout: PATIENCE_MS,
        greetingTimeout: PATIENCE_MS,
        socketTimeout: PATIENCE_MS,
    });
    return {
        // As an object, the address is one recipient whatever characters it holds.
        send: ({ to, subject, text }) =>
            transport.sendMail({ from: mailFrom, to: { name: "", address: to }, subject, text }),
    };
};

/** Whether the letter went. A mail server's error quotes the address, so only its code is logged. */
export const deliver = async ({ mailer, log }, letter) => {
    try {
        await mailer.send(letter);
        return true;
    } catch ({ code, responseCode }) {
        log.error({ code, responseCode }, "mail could not be sent");
        return false;
    }
};
