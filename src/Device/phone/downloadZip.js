import { downloadFile } from "@dr.pogodin/react-native-fs";
import { getUncompressedSize } from "react-native-zip-archive";
import { noConnection, refusedDownload } from "../downloadFailure";
import { removeIfPresent } from "./localFiles";

const CONNECT_MS = 30_000;
const SILENCE_MS = 5 * 60_000;

/** Streams a GET to `toFile` in native code. A refusal is not written, and comes back as `body`. */
const download = (fromUrl, headers, toFile) =>
    new Promise((resolve, reject) => {
        downloadFile({
            fromUrl,
            headers,
            toFile,
            cacheable: false,
            connectionTimeout: CONNECT_MS,
            readTimeout: SILENCE_MS,
            // iOS never settles a broken download that it could resume.
            resumable: reject,
        }).promise.then(resolve, reject);
    });

export const downloadZip = async ({ url, headers }, path) => {
    const lost = async error => {
        await removeIfPresent(path);
        throw noConnection(error);
    };
    const { statusCode, body } = await download(url, headers, path).catch(lost);
    if (statusCode !== 200) throw refusedDownload(statusCode, body);
    // A ZIP's index comes last, so this fails on one cut short. An owner may delete the
    // business on the strength of this file.
    await getUncompressedSize(path).catch(lost);
};
