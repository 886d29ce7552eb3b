// The native halves of the smaller libraries, answering as their Kotlin and Objective-C do.
import { randomBytes } from "node:crypto";
import { readFileSync } from "node:fs";
import { fileURLToPath, pathToFileURL } from "node:url";
import { cache, leaveInCache } from "./fileSystem";

const END_OF_ZIP = "PK\x05\x06";
const events = { addListener: () => {}, removeListeners: () => {} };
const secrets = new Map();
let converting = false;

export const services = {
    OPSQLite: { getConstants: () => ({}) },
    RNGetRandomValues: { getRandomBase64: length => randomBytes(length).toString("base64") },
    RNKeychainManager: {
        getConstants: () => ({}),
        setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
            secrets.set(service, { service, username, password });
            return { service, storage: "keychain" };
        }),
        getGenericPasswordForOptions: jest.fn(async ({ service }) => secrets.get(service) ?? false),
        resetGenericPasswordForOptions: async ({ service }) => secrets.delete(service),
    },
    RNPrint: { print: jest.fn(async ({ jobName }) => jobName) },
    HtmlToPdf: {
        convert: jest.fn(async ({ html, fileName }) => {
            if (converting) throw new Error("Another PDF conversion is currently in progress");
            converting = true;
            await new Promise(setImmediate);
            converting = false;
            return { filePath: leaveInCache(`${fileName}123.pdf`, `%PDF ${html}`) };
        }),
    },
    RNViewShot: { captureRef: async () => leaveInCache("snapshot.png", "PNG") },
    RNShare: {
        getConstants: () => ({}),
        isBase64File: async url => url.startsWith("data:"),
        open: jest.fn(async ({ urls: [url] = [] }) => {
            // Android's file provider serves only the cache.
            if (url && !fileURLToPath(url).startsWith(cache)) throw new Error("No configured root");
            return { success: true, message: "com.whatsapp" };
        }),
    },
    RNZipArchive: {
        ...events,
        getUncompressedSize: async path => {
            if (!readFileSync(path).includes(END_OF_ZIP)) throw new Error("Corrupt archive");
            return 1;
        },
    },
    RNDocumentPicker: {
        pick: jest.fn(),
        keepLocalCopy: async ({ files: [{ uri, fileName }] }) => {
            const copy = leaveInCache(`copy 1/${fileName}`, readFileSync(fileURLToPath(uri)));
            return [{ status: "success", sourceUri: uri, localUri: pathToFileURL(copy).href }];
        },
    },
    ImagePicker: { launchImageLibrary: jest.fn() },
    NotifeeApiModule: {
        ...events,
        requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
        getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
        displayNotification: jest.fn(async () => {}),
    },
};
