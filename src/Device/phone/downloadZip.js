import { appendFile, writeFile } from "@dr.pogodin/react-native-fs";
import { getUncompressedSize } from "react-native-zip-archive";
import { noConnection, refusedDownload } from "../downloadFailure";

const SLICE_BYTES = 1024 * 1024;

const base64Of = blob =>
    new Promise((resolve, reject) => {
        const reader = new globalThis.FileReader();
        reader.onload = () => resolve(reader.result.slice(reader.result.lastIndexOf(",") + 1));
        reader.onerror = () => reject(reader.error);
        reader.readAsDataURL(blob);
    });

/**
 * The file library's own download can only GET. A Blob stays in native memory, and passes through
 * JavaScript one slice at a time.
 */
export const downloadZip = async ({ url, headers }, path) => {
    const lost = error => Promise.reject(noConnection(error));
    const response = await fetch(url, { method: "POST", headers }).catch(lost);
    if (!response.ok) throw refusedDownload(response.status, await response.text());

    const zip = await response.blob();
    await writeFile(path, "");
    for (let start = 0; start < zip.size; start += SLICE_BYTES) {
        const slice = zip.slice(start, Math.min(start + SLICE_BYTES, zip.size));
        await appendFile(path, await base64Of(slice), "base64");
    }
    // A ZIP's index comes last, so this fails on one cut short. An owner may delete the
    // business on the strength of this file.
    await getUncompressedSize(path).catch(lost);
};
