import Tinypool from "tinypool";
import { sealWith } from "./sealing.js";

/** What the thread runs. One buffer crosses back much quicker than many. */
export const sealJoined = ({ sealKey, texts }) => {
    const sealed = texts.map(text => sealWith(sealKey, text));
    return { joined: Buffer.concat(sealed), lengths: sealed.map(bytes => bytes.length) };
};

/** Seals part of a backlog while the server judges the rest. The thread starts with the first backlog. */
export const openSealingThread = () => {
    let pool;
    return {
        async sealAll({ sealKey }, texts) {
            pool ??= new Tinypool({ filename: import.meta.url, minThreads: 1, maxThreads: 1 });
            const { joined, lengths } = await pool.run({ sealKey, texts }, { name: "sealJoined" });
            const bytes = Buffer.from(joined.buffer, joined.byteOffset, joined.length);
            let end = 0;
            return lengths.map(length => bytes.subarray(end, (end += length)));
        },
        close: () => pool?.destroy(),
    };
};
