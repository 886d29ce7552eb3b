import { BlockList, isIP } from "node:net";
import { OperatorError } from "./OperatorError.js";

const loopback = new BlockList();
loopback.addSubnet("127.0.0.0", 8);
loopback.addAddress("::1", "ipv6");

export const isLoopback = name => {
    const host = name.replace(/^\[|\]$/g, "");
    return host === "localhost" || (isIP(host) > 0 && loopback.check(host, `ipv${isIP(host)}`));
};

const isSafeOrigin = text => {
    if (!URL.canParse(text)) return false;
    const { protocol, hostname, origin, href } = new URL(text);
    const local = protocol === "http:" && isLoopback(hostname);
    return (protocol === "https:" || local) && href === `${origin}/`;
};

/** Refuses any setup in which passwords and trade would cross a network unencrypted. */
export const checkExposure = ({ host, tls, trustProxy, publicUrl }) => {
    if (!isLoopback(host) && !tls && !trustProxy) {
        throw new OperatorError(
            `Refusing to serve plain HTTP on ${host}. Set TLS_CERT_FILE and TLS_KEY_FILE, or ` +
                "set TRUST_PROXY to the address of the proxy that handles HTTPS.",
        );
    }
    if (!publicUrl && (trustProxy || !isLoopback(host))) {
        throw new OperatorError(
            "Set PUBLIC_URL to the address that people open, such as https://shop.example.com. " +
                "Sign-in and invite links are made from it.",
        );
    }
    if (publicUrl && !isSafeOrigin(publicUrl)) {
        throw new OperatorError(
            "PUBLIC_URL must be an https:// address with no path, such as https://shop.example.com.",
        );
    }
};
