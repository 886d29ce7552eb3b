import { domToBlob } from "modern-screenshot";
import { noConnection, refusedDownload } from "./downloadFailure";
import { safeFileName } from "./fileRules";
import { printHtml } from "./print";

const DOWNLOAD_GRACE_MS = 60_000;

const download = file => {
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement("a"), { href, download: file.name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
    return "saved";
};

/** The share sheet where the browser has one and allows it, else `otherwise`. */
const offer = async (data, otherwise) => {
    if (!navigator.canShare?.(data)) return otherwise();
    try {
        await navigator.share(data);
        return "shared";
    } catch (error) {
        return error.name === "AbortError" ? "cancelled" : otherwise();
    }
};

const offerFile = file => offer({ files: [file] }, () => download(file));

/** A browser makes PDFs only in its print dialog, sized by the document's own @page rule. */
export const sharePdf = async ({ html, name }) => {
    await printHtml(html, { name: safeFileName(name, ".pdf") });
    return "printed";
};

export const shareImage = async ({ viewRef, name }) => {
    const picture = await domToBlob(viewRef.current, {
        scale: window.devicePixelRatio,
        backgroundColor: "white",
    });
    return offerFile(new File([picture], safeFileName(name, ".png"), { type: "image/png" }));
};

export const shareText = text =>
    offer({ text }, async () => {
        await navigator.clipboard.writeText(text);
        return "copied";
    });

export const shareFile = ({ name, text, mimeType }) =>
    offerFile(new File([text], safeFileName(name), { type: mimeType }));

export const shareDownload = async ({ url, headers, name }) => {
    const lost = error => Promise.reject(noConnection(error));
    const response = await fetch(url, { method: "POST", headers }).catch(lost);
    if (!response.ok) throw refusedDownload(response.status, await response.text());
    const zip = await response.blob().catch(lost);
    return download(new File([zip], safeFileName(name, ".zip"), { type: zip.type }));
};
