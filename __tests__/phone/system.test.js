import { gunzipSync } from "node:zlib";
import { Linking, Platform } from "react-native";
import { askToNotify, notify } from "../../src/Device/alerts";
import { gzip } from "../../src/Device/gzip";
import { readSecret, removeSecret, writeSecret } from "../../src/Device/keystore";
import { initialLink, onLink, openLink } from "../../src/Device/links";
import { printHtml } from "../../src/Device/print";
import { deviceRegion } from "../../src/Device/region";
import { newId } from "../../src/Rules/ids";
import { services } from "./hardware/services";

const { RNKeychainManager: keychain, NotifeeApiModule: notifee, RNPrint: printer } = services;

beforeEach(jest.clearAllMocks);

test.each(["", "Àdìsá ₦ 🧾".repeat(20_000)])(
    "what a phone gzips is read back whole (%#)",
    async text => {
        expect(gunzipSync(Buffer.from(await gzip(text))).toString()).toBe(text);
    },
);

describe("the keystore", () => {
    test("keeps each secret apart, on this phone only", async () => {
        await writeSecret("tokens", "abc");
        await writeSecret("key", "def");
        await removeSecret("tokens");
        expect([await readSecret("tokens"), await readSecret("key")]).toEqual([null, "def"]);
        expect(keychain.setGenericPasswordForOptions.mock.lastCall[0].accessible).toMatch(
            /ThisDeviceOnly$/,
        );
    });

    test("never passes a failure off as a missing or a stored secret", async () => {
        keychain.getGenericPasswordForOptions.mockRejectedValueOnce(new Error("locked"));
        await expect(readSecret("key")).rejects.toThrow("locked");
        keychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);
        await expect(writeSecret("key", "new")).rejects.toThrow(/did not store/);
    });
});

describe("alerts", () => {
    const alert = { id: "low-1", title: "Low stock", body: "Salt & <b>pepper" };

    test("are shown once allowed", async () => {
        expect([await askToNotify(), await notify(alert)]).toEqual([true, true]);
        expect(notifee.displayNotification.mock.calls).toMatchObject([[alert]]);
    });

    test("keep a product's name as text on Android", async () => {
        const platform = jest.replaceProperty(Platform, "OS", "android");
        await notify(alert);
        platform.restore();
        expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
            "Salt &amp; &lt;b&gt;pepper",
        );
    });

    test("report a denied permission", async () => {
        notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus: 0 });
        notifee.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus: 0 });
        expect([await askToNotify(), await notify(alert)]).toEqual([false, false]);
        expect(notifee.displayNotification).not.toHaveBeenCalled();
    });
});

test("printing tells a closed dialog from a failure", async () => {
    printer.print.mockResolvedValueOnce(null);
    await printHtml("<p>Receipt</p>");
    expect(printer.print).toHaveBeenCalledWith({ html: "<p>Receipt</p>", jobName: "Shop POS" });
    printer.print.mockRejectedValueOnce(new Error("print_error"));
    await expect(printHtml("<p>Receipt</p>")).rejects.toMatchObject({ code: "printUnavailable" });
});

describe("links", () => {
    const url = "shoppos://link/sign-in#token";

    test("give the launch link once, and later ones as they come", async () => {
        Linking.getInitialURL.mockResolvedValue(url);
        expect([await initialLink(), await initialLink()]).toEqual([url, null]);

        const listener = jest.fn();
        onLink(listener);
        Linking.addEventListener.mock.lastCall[1]({ url });
        expect(listener).toHaveBeenCalledWith(url);
    });

    test("say when no app takes one", async () => {
        Linking.openURL.mockResolvedValueOnce().mockRejectedValueOnce(new Error("No Activity"));
        expect([await openLink("tel:1"), await openLink("whatsapp://send")]).toEqual([true, false]);
    });
});

test("what Hermes lacks is filled in", () => {
    expect(newId()).not.toBe(newId());
    expect(new TextDecoder().decode(Uint8Array.of(0xe2, 0x82, 0xa6))).toBe("₦");
    expect(new Intl.PluralRules("en").select(1)).toBe("one");
    expect(new URL("shoppos://link/invite#token")).toMatchObject({ host: "link", hash: "#token" });
    expect(() => new URL("not an address")).toThrow();
    expect(deviceRegion().timeZone).toBe(new Intl.DateTimeFormat().resolvedOptions().timeZone);
});
