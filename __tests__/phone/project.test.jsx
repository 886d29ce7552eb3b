import { X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";
import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import LinearGradient from "react-native-linear-gradient";
import { serverUrl } from "../../app.json";
import Gradient from "../../src/Components/layout/Gradient";
import { formatMoney } from "../../src/Rules/numbers";
import { checkServerUrl, createClient } from "../../src/Sync/client";

// No SDK is needed for these. They hold the native projects to what their libraries and systems ask.

const read = file => readFileSync(file, "utf8");

test("iOS raises every pod's target, starts through a scene and passes links on", () => {
    expect(read("ios/Podfile")).toMatch(
        /pods_project\.targets[^]+DEPLOYMENT_TARGET'\] = oldest_ios/,
    );
    const [, name] = /PRODUCT_MODULE_NAME\)\.(\w+)/.exec(read("ios/ShopPos/Info.plist"));
    const [, scene] = read("ios/ShopPos/AppDelegate.swift").split(`class ${name}:`);
    for (const part of ["app.window = window", "launchOptions[.url]", "RCTLinkingManager"])
        expect(scene).toContain(part);
});

test("Android outlasts a scanner that connects, does not mirror English, and trusts Let's Encrypt", () => {
    const main = "android/app/src/main";
    const manifest = read(`${main}/AndroidManifest.xml`);
    expect(manifest).toMatch(/configChanges="keyboard\|keyboardHidden\|navigation\|/);
    expect(manifest).toContain('supportsRtl="false"');
    const [, roots] = /"@(raw\/\w+)"/.exec(read(`${main}/res/xml/network_security_config.xml`));
    const pems = read(`${main}/res/${roots}.pem`).split(/(?=-----BEGIN)/);
    expect(pems.map(pem => new X509Certificate(pem).subject).join()).toContain("ISRG Root X1");
});

test("a server address that is built in is one that the app will talk to", () => {
    expect(serverUrl && checkServerUrl(serverUrl)).toBe(serverUrl);
});

test("a certificate fault is not called a lack of connection", async () => {
    const client = createClient({ serverUrl: "https://localhost", tokens: {} });
    const failing = responseText =>
        client
            .send({ adapter: () => Promise.reject({ request: { responseText } }) })
            .catch(error => error.code);
    expect(await failing("java.security.cert.CertPathValidatorException: Trust anchor")).toBe(
        "badCertificate",
    );
    expect(await failing("Unable to resolve host")).toBe("offline");
});

test("a gradient has no children of its own", () => {
    render(
        <Gradient colors={["red", "blue"]}>
            <Text>Sales</Text>
        </Gradient>,
    );
    expect(screen.getByText("Sales")).toBeTruthy();
    expect(screen.UNSAFE_getByType(LinearGradient).props.children).toBeUndefined();
});

test("money has its short sign", () => {
    expect(formatMoney(150_000, { currency: "NGN", locale: "en-US" })).toBe("₦1,500.00");
});
