import { createStore, del, get, set } from "idb-keyval";

// Each secret is sealed under its own non-extractable key, which scripts can use but never read.
const secrets = createStore("shop-pos-keystore", "secrets");
const CIPHER = "AES-GCM";

export const readSecret = async name => {
    const record = await get(name, secrets);
    if (!record) return null;
    const { key, iv, sealed } = record;
    return new TextDecoder().decode(await crypto.subtle.decrypt({ name: CIPHER, iv }, key, sealed));
};

export const writeSecret = async (name, text) => {
    const key = await crypto.subtle.generateKey({ name: CIPHER, length: 256 }, false, [
        "encrypt",
        "decrypt",
    ]);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const plain = new TextEncoder().encode(text);
    const sealed = await crypto.subtle.encrypt({ name: CIPHER, iv }, key, plain);
    await set(name, { key, iv, sealed }, secrets);
};

export const removeSecret = name => del(name, secrets);
