import { readFileSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import { fileURLToPath, pathToFileURL } from "node:url";
import { Platform } from "react-native";
import { pickFile } from "../../src/Device/files";
import { startUp } from "../../src/Device/phone/startUp";
import { printHtml } from "../../src/Device/print";
import { shareDownload, shareFile, shareImage, sharePdf, shareText } from "../../src/Device/share";
import { cache, cachedFiles, fileSystem, leaveInCache } from "./hardware/fileSystem";
import { services } from "./hardware/services";

const { RNShare: sheet, HtmlToPdf: converter, RNDocumentPicker: picker } = services;
const sharedBytes = () => readFileSync(fileURLToPath(sheet.open.mock.lastCall[0].urls[0]));

beforeEach(() => {
    jest.clearAllMocks();
    rmSync(`${cache}/shared`, { recursive: true, force: true });
});

describe("sharing", () => {
    const receipt = { html: "<p>Paid</p>", name: "../Reçu #1", widthMm: 80, heightMm: 200 };

    test("a PDF has the paper's size in points and a harmless name", async () => {
        expect(await sharePdf(receipt)).toBe("shared");
        expect(converter.convert.mock.lastCall[0]).toMatchObject({ width: 227, height: 567 });
        expect(cachedFiles()).toEqual(["shared/Reçu-1.pdf"]);
        expect(String(sharedBytes())).toBe("%PDF <p>Paid</p>");
    });

    test("a double tap converts one PDF at a time", async () => {
        expect(await Promise.all([sharePdf(receipt), sharePdf(receipt)])).toEqual([
            "shared",
            "shared",
        ]);
    });

    test("only the latest file is kept, and none after a launch", async () => {
        await shareImage({ viewRef: { current: 7 }, name: "Receipt" });
        expect(cachedFiles()).toEqual(["shared/Receipt.png"]);
        await shareFile({ name: "debts.csv", text: "Adé,₦5", mimeType: "text/csv" });
        expect(cachedFiles()).toEqual(["shared/debts.csv"]);
        expect(String(sharedBytes())).toBe("Adé,₦5");
        await startUp();
        expect(cachedFiles()).toEqual([]);
    });

    test("closing the sheet is not an error", async () => {
        sheet.open.mockResolvedValueOnce({ success: false, message: "CANCELED" });
        expect(await shareText("You owe 5")).toBe("cancelled");
        expect(sheet.open.mock.lastCall[0].message).toBe("You owe 5");
    });

    test("iOS gets a PDF's margins once, as padding", async () => {
        await sharePdf({ ...receipt, html: "<head></head>", marginMm: 14 });
        expect(converter.convert.mock.lastCall[0]).toMatchObject({
            padding: 40,
            html: "<head><style>@page { margin: 0 }</style></head>",
        });
    });

    test("only iOS can tell whether a share or a print was finished", async () => {
        expect(await printHtml("<p>Paid</p>")).toBe("printed");
        services.RNPrint.print.mockResolvedValueOnce(null);
        expect(await printHtml("<p>Paid</p>")).toBe("cancelled");

        const os = jest.replaceProperty(Platform, "OS", "android");
        sheet.open.mockResolvedValueOnce({ success: false, message: "CANCELED" });
        const outcomes = [await shareText("Order 7"), await printHtml("<p>Paid</p>")];
        os.restore();
        expect(outcomes).toEqual(["offered", "offered"]);
    });
});

describe("the export", () => {
    const zip = Buffer.concat([Buffer.alloc(2_500_000, "rows,"), Buffer.from("PK\x05\x06")]);
    const replies = {
        "/whole": response => response.end(zip),
        "/cut": response => response.end(zip.subarray(0, 1000)),
        "/dropped": response => response.destroy(),
        "/broken": response => response.write(zip, () => response.destroy()),
        "/proxy": response => response.writeHead(502).end("<h1>Bad gateway</h1>"),
        "/expired": response => response.writeHead(401).end('{"code":"signedOut"}'),
        "/refused": response =>
            response.writeHead(403).end('{"code":"notAllowed","message":"No."}'),
    };
    const server = createServer(({ headers, url }, response) =>
        replies[headers.authorization ? url : "/refused"](response),
    );
    const download = path =>
        shareDownload({
            url: `http://127.0.0.1:${server.address().port}${path}`,
            headers: { Authorization: "Bearer token" },
            name: "export.zip",
        });

    beforeAll(done => void server.listen(0, "127.0.0.1", done));
    afterAll(done => void server.close(done));

    test("arrives byte for byte", async () => {
        await download("/whole");
        expect(sharedBytes().equals(zip)).toBe(true);
        expect(cachedFiles()).toEqual(["shared/export.zip"]);
    });

    test.each([
        ["/cut", { code: "offline" }],
        ["/dropped", { code: "offline" }],
        ["/broken", { code: "offline" }],
        ["/proxy", { code: "downloadFailed" }],
        ["/expired", { code: "signedOut", status: 401 }],
        ["/refused", { code: "notAllowed", message: "No." }],
    ])("%s is neither shared nor kept", async (path, failure) => {
        await expect(download(path)).rejects.toMatchObject(failure);
        expect(sheet.open).not.toHaveBeenCalled();
        expect(cachedFiles()).toEqual([]);
    });

    test("fails when iOS only offers to resume it", async () => {
        fileSystem.downloadFile.mockImplementationOnce(({ jobId }) => {
            fileSystem.onDownloadResumable.mock.lastCall[0]({ jobId });
            return new Promise(() => {});
        });
        await expect(download("/whole")).rejects.toMatchObject({ code: "offline" });
    });
});

describe("picking a file", () => {
    const choose = size => {
        const uri = pathToFileURL(leaveInCache("Inbox/my list.csv", Uint8Array.of(0, 255, 7))).href;
        picker.pick.mockResolvedValueOnce([{ uri, name: "my list.csv", size }]);
    };

    test("gives its bytes and leaves no copy", async () => {
        choose(3);
        expect(await pickFile({ maxBytes: 3 })).toEqual({
            name: "my list.csv",
            bytes: Uint8Array.of(0, 255, 7),
        });
        expect(cachedFiles()).toEqual([]);
    });

    test.each([3, null])("refuses a large one whose size is given as %s", async size => {
        choose(size);
        await expect(pickFile({ maxBytes: 2 })).rejects.toMatchObject({ code: "fileTooLarge" });
        expect(cachedFiles()).toEqual([]);
    });

    test("gives null when dismissed", async () => {
        picker.pick.mockRejectedValueOnce({ code: "OPERATION_CANCELED" });
        expect(await pickFile({ maxBytes: 2 })).toBeNull();
    });
});
