// The native half of @dr.pogodin/react-native-fs, on a real temporary folder.
import { once } from "node:events";
import fs from "node:fs";
import { get } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";

export const sandbox = fs.mkdtempSync(join(tmpdir(), "shop-pos-phone-"));
export const cache = join(sandbox, "Caches");
fs.mkdirSync(cache);
afterAll(() => fs.rmSync(sandbox, { recursive: true }));

export const cachedFiles = () =>
    fs
        .readdirSync(cache, { recursive: true })
        .filter(path => fs.statSync(join(cache, path)).isFile());

/** A file as a native library would leave it. */
export const leaveInCache = (name, content) => {
    const path = join(cache, name);
    fs.mkdirSync(join(path, ".."), { recursive: true });
    fs.writeFileSync(path, content);
    return path;
};

export const fileSystem = {
    getConstants: () => ({
        CachesDirectoryPath: cache,
        DocumentDirectoryPath: join(sandbox, "Documents"),
    }),
    exists: async path => fs.existsSync(path),
    mkdir: jest.fn(async path => void fs.mkdirSync(path, { recursive: true })),
    moveFile: async (from, to) => fs.renameSync(from, to),
    // As on phones, it removes a folder with its contents and rejects a missing path.
    unlink: async path => fs.rmSync(path, { recursive: true }),
    stat: async path => ({ size: fs.statSync(path).size }),
    readFile: async path => fs.readFileSync(path, "base64"),
    writeFile: async (path, base64) => fs.writeFileSync(path, base64, "base64"),
    // As on Android: a GET, whose reply is written as it comes if it is a success.
    downloadFile: jest.fn(async ({ jobId, fromUrl, toFile, headers }) => {
        const [response] = await once(get(fromUrl, { headers }), "response");
        const { statusCode } = response;
        if (statusCode >= 300) return { jobId, statusCode, body: await text(response) };
        await pipeline(response, fs.createWriteStream(toFile));
        return { jobId, statusCode, body: null };
    }),
    onDownloadResumable: jest.fn(() => ({ remove: () => {} })),
};
