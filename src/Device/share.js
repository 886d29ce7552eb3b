import { mkdir, moveFile, writeFile } from "@dr.pogodin/react-native-fs";
import pLimit from "p-limit";
import { Platform } from "react-native";
import { generatePDF } from "react-native-html-to-pdf";
import Share from "react-native-share";
import { captureRef } from "react-native-view-shot";
import { safeFileName } from "./fileRules";
import { downloadZip } from "./phone/downloadZip";
import { removeIfPresent, SHARED_FOLDER } from "./phone/localFiles";

const POINTS_PER_MM = 72 / 25.4;

// Android converts one PDF at a time, and every share uses the same folder.
const inTurn = pLimit(1);

const offer = async options => {
    const { success } = await Share.open({ ...options, failOnCancel: false });
    if (success) return "shared";
    // Most Android apps give no result after taking a share, and that reads the same as a closed sheet.
    return Platform.OS === "android" ? "offered" : "cancelled";
};

/**
 * The receiving app may read the file after the sheet has closed, so it stays until the next
 * share or the next launch.
 */
const offerFile = async (fileName, type, writeTo) => {
    const path = `${SHARED_FOLDER}/${fileName}`;
    await inTurn(async () => {
        await removeIfPresent(SHARED_FOLDER);
        await mkdir(SHARED_FOLDER);
        await writeTo(path);
    });
    return offer({ url: `file://${encodeURI(path)}`, type });
};

// Android takes a PDF's margins from its @page rule, and iOS from `padding`. The rule is cleared on iOS,
// so that a WebKit which reads it too cannot double them.
const withOneMargin = html =>
    Platform.OS === "ios"
        ? html.replace("</head>", "<style>@page { margin: 0 }</style></head>")
        : html;

export const sharePdf = ({ html, name, widthMm = 210, heightMm = 297, marginMm = 0 }) =>
    offerFile(safeFileName(name, ".pdf"), "application/pdf", async path => {
        const { filePath } = await generatePDF({
            html: withOneMargin(html),
            fileName: "document",
            width: Math.round(widthMm * POINTS_PER_MM),
            height: Math.round(heightMm * POINTS_PER_MM),
            padding: Math.round(marginMm * POINTS_PER_MM),
            bgColor: "#FFFFFF",
            shouldPrintBackgrounds: true,
        });
        await moveFile(filePath, path);
    });

/** On Android the view needs `collapsable={false}`. */
export const shareImage = ({ viewRef, name }) =>
    offerFile(safeFileName(name, ".png"), "image/png", async path =>
        moveFile(await captureRef(viewRef, { format: "png", result: "tmpfile" }), path),
    );

export const shareText = text => offer({ message: text });

export const shareFile = ({ name, text, mimeType }) =>
    offerFile(safeFileName(name), mimeType, path => writeFile(path, text, "utf8"));

export const shareDownload = ({ url, headers, name }) =>
    offerFile(safeFileName(name, ".zip"), "application/zip", path =>
        downloadZip({ url, headers }, path),
    );
