/* global BUILD */

// A new build takes over once the old one's tab is closed or its user agrees, so a till keeps the
// files that it runs on.
const CACHE = `shop-pos-${BUILD.version}`;

const requestFor = path => new Request(path, { integrity: BUILD.files[path] });

const readsCodes = async () => {
    const known = (await self.BarcodeDetector?.getSupportedFormats().catch(() => [])) ?? [];
    return BUILD.codeFormats.every(name => known.includes(name));
};

// The hashes make the whole install fail if a maintenance page comes in place of any file.
const keepBuild = async () => {
    const needless = (await readsCodes()) && BUILD.codeReader;
    const paths = Object.keys(BUILD.files).filter(path => path !== needless);
    await (await caches.open(CACHE)).addAll(paths.map(requestFor));
};

const showApp = async () => {
    const [open] = await self.clients.matchAll({ type: "window" });
    return open ? open.focus() : self.clients.openWindow("/");
};

const dropOlderBuilds = async () => {
    const older = (await caches.keys()).filter(
        name => name.startsWith("shop-pos-") && name !== CACHE,
    );
    await Promise.all(older.map(name => caches.delete(name)));
    await self.clients.claim();
};

const kept = path => caches.match(path, { cacheName: CACHE, ignoreVary: true });

const fromCache = async (path, request) => {
    // A browser whose own barcode reader has failed needs ours after all, and offline too.
    if (path === BUILD.codeReader && !(await kept(path)))
        await (await caches.open(CACHE)).add(requestFor(path)).catch(() => {});
    return (await kept(path)) ?? fetch(request);
};

self.addEventListener("install", event => event.waitUntil(keepBuild()));
self.addEventListener("activate", event => event.waitUntil(dropOlderBuilds()));
self.addEventListener("message", () => self.skipWaiting());
self.addEventListener("notificationclick", event => {
    event.notification.close();
    event.waitUntil(showApp());
});
self.addEventListener("fetch", event => {
    const { request } = event;
    const { origin, pathname } = new URL(request.url);
    if (origin !== self.location.origin) return;
    if (request.mode === "navigate" && (pathname === "/" || pathname.startsWith("/link/"))) {
        event.respondWith(fromCache("/", request));
    } else if (Object.hasOwn(BUILD.files, pathname)) {
        event.respondWith(fromCache(pathname, request));
    }
});
