// Gives the Android app Let's Encrypt's root certificates, from those that Node ships with.
import { X509Certificate } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import { rootCertificates } from "node:tls";

const folder = new URL("../../android/app/src/main/res/raw/", import.meta.url);
const roots = rootCertificates.filter(pem =>
    new X509Certificate(pem).subject.includes("ISRG Root"),
);

mkdirSync(folder, { recursive: true });
writeFileSync(new URL("lets_encrypt.pem", folder), `${roots.join("\n")}\n`);
