import { readFileSync } from "node:fs";
import { join } from "node:path";
import { barcodeCameraFlags, OWN_READING, ownReader } from "../support/barcodeVideo.js";
import { startAdapterSite } from "./adapterPage/adapterSite.js";
import { launchWithProfile } from "./adapterPage/launchWithProfile.js";

const CODE = "4006381333931";

let site;
let browser;
let page;

beforeAll(async () => {
    site = await startAdapterSite(server =>
        server.post("/export", (request, reply) =>
            request.headers.authorization
                ? reply.type("application/zip").send("PK zip")
                : reply.code(403).send({ code: "notAllowed", message: "No." }),
        ),
    );
    const flags = await barcodeCameraFlags(join(site.folder, "camera.y4m"), CODE);
    browser = await launchWithProfile(join(site.folder, "profile"), flags);
});
afterAll(async () => {
    await browser.close();
    await site.stop();
});
beforeEach(async () => {
    await browser.grantPermissions(["camera"]);
    page = await browser.newPage();
    await page.goto(site.url);
});
afterEach(() => page.close());

const scan = () =>
    page.evaluate(
        () =>
            new Promise(done =>
                window.device.show("BarcodeCamera", { onCodes: done, onUnavailable: done }),
            ),
    );

const sizeOfJpeg = base64 =>
    page.evaluate(async base64 => {
        const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
        await image.decode();
        return base64.startsWith("/9j/") && [image.width, image.height];
    }, base64);

const choosing = async (file, action) => {
    const [result] = await Promise.all([
        page.waitForEvent("filechooser").then(chooser => chooser.setFiles(file)),
        page.evaluate(action),
    ]).then(results => results.slice(1));
    return result;
};

const downloaded = async action => {
    const [download] = await Promise.all([page.waitForEvent("download"), page.evaluate(action)]);
    return [download.suggestedFilename(), readFileSync(await download.path())];
};

test("the camera reads a barcode with no outside request, and is released after", async () => {
    const outside = [];
    await page.route(
        url => url.origin !== site.url,
        route => outside.push(route.request().url()) && route.abort(),
    );
    expect(await scan()).toEqual([CODE]);
    expect(outside).toEqual([]);

    const stream = await page.evaluateHandle(() => document.querySelector("video").srcObject);
    await page.evaluate(() => window.device.show(null));
    await page.waitForFunction(stream => !stream.active, stream);
});

test("the browser's own reader is used where it has one, and ours once that fails", async () => {
    const fetched = [];
    page.on("request", request => fetched.push(request.url()));
    await page.evaluate(ownReader);
    expect(await scan()).toEqual([OWN_READING]);
    expect(fetched.filter(url => url.endsWith(".wasm"))).toEqual([]);

    await page.evaluate(() => {
        window.device.show(null);
        window.BarcodeDetector.prototype.detect = () => Promise.reject(new Error("Unavailable"));
    });
    await page.locator("video").waitFor({ state: "detached" });
    expect(await scan()).toEqual([CODE]);
});

test("a denied camera is reported", async () => {
    await browser.clearPermissions();
    await browser.grantPermissions([]);
    expect(await scan()).toBe("denied");
});

test("a photo is taken as a JPEG", async () => {
    await page.evaluate(() =>
        window.device.show("PhotoCamera", { ref: (window.camera = { current: null }) }),
    );
    await page.waitForFunction(() => document.querySelector("video")?.readyState > 1);
    const photo = await page.evaluate(() => window.camera.current.takePhoto());
    expect(await sizeOfJpeg(photo)).toEqual([640, 480]);
});

test("a picked picture is downscaled, and anything else is refused", async () => {
    const pick = () => window.device.pickPhoto().catch(error => error.code);
    await page.setViewportSize({ width: 2048, height: 1000 });
    const file = { name: "a.png", mimeType: "image/png", buffer: await page.screenshot() };
    expect(await sizeOfJpeg(await choosing(file, pick))).toEqual([1269, 620]);
    expect(await choosing({ ...file, buffer: Buffer.from("text") }, pick)).toBe("photoUnreadable");
});

test("a picked file gives its bytes up to the limit", async () => {
    const pick = () =>
        window.device.pickFile({ maxBytes: 2 }).then(
            ({ name, bytes }) => [name, ...bytes],
            error => error.code,
        );
    const file = (...bytes) => ({
        name: "a.csv",
        mimeType: "text/csv",
        buffer: Buffer.from(bytes),
    });
    expect(await choosing(file(0, 255), pick)).toEqual(["a.csv", 0, 255]);
    expect(await choosing(file(1, 2, 3), pick)).toBe("fileTooLarge");
});

test("files, pictures and the export are downloaded where there is no share sheet", async () => {
    expect(
        await downloaded(() =>
            window.device.shareFile({ name: "a/b.csv", text: "₦5", mimeType: "text/csv" }),
        ),
    ).toEqual(["a-b.csv", Buffer.from("₦5")]);

    const [name, png] = await downloaded(() =>
        window.device.shareImage({
            viewRef: { current: document.querySelector("button") },
            name: "Receipt",
        }),
    );
    expect([name, png.toString("latin1", 1, 4)]).toEqual(["Receipt.png", "PNG"]);

    expect(
        await downloaded(() =>
            window.device.shareDownload({
                url: "/export",
                headers: { Authorization: "x" },
                name: "shop",
            }),
        ),
    ).toEqual(["shop.zip", Buffer.from("PK zip")]);
    const refused = () =>
        window.device.shareDownload({ url: "/export", name: "shop" }).catch(error => error.code);
    expect(await page.evaluate(refused)).toBe("notAllowed");
});

test("printing shows the document and runs none of its scripts", async () => {
    const result = await page.evaluate(async () => {
        await window.device.printHtml("<p>Earlier</p>");
        await window.device.printHtml("<p>Paid</p><script>top.ran = true</script>");
        const frames = [...document.querySelectorAll("iframe")];
        return [
            frames.map(frame => frame.contentDocument.querySelector("p").textContent),
            "ran" in window,
        ];
    });
    expect(result).toEqual([["Paid"], false]);
});

test("a link's token is read once and leaves the address bar", async () => {
    const link = `${site.url}/link/sign-in#token`;
    await page.goto(link);
    const read = () => page.evaluate(() => window.device.initialLink());
    expect([await read(), await read(), page.url()]).toEqual([link, null, `${site.url}/`]);
});

test("the date field gives a day, or null when emptied", async () => {
    await page.evaluate(() => {
        window.days = [];
        const onChange = day => window.days.push(day);
        window.device.show("DateInput", { label: "Expiry", value: "2027-01-01", onChange });
    });
    await page.getByLabel("Expiry").fill("2027-02-28");
    await page.getByLabel("Expiry").fill("");
    expect(await page.evaluate(() => window.days)).toEqual(["2027-02-28", null]);
});

test("a scanner's Enter can be kept from pressing the focused button", async () => {
    await page.evaluate(() => {
        window.seen = [];
        document.querySelector("button").onclick = () => window.seen.push("pressed");
        window.device.onHardwareKeys(({ key }) => window.seen.push(key) > 0);
    });
    await page.getByRole("button").focus();
    await page.keyboard.type("42\n");
    expect(await page.evaluate(() => window.seen)).toEqual(["4", "2", "Enter"]);
});
