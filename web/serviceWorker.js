/* global BUILD */

// A new build takes over once the old one's tab is closed, so a till keeps the files it runs on.
const CACHE = `shop-pos-${BUILD.version}`;

const keepBuild = async () => (await caches.open(CACHE)).addAll(["/", ...BUILD.files]);

const dropOlderBuilds = async () => {
    const older = (await caches.keys()).filter(
        name => name.startsWith("shop-pos-") && name !== CACHE,
    );
    await Promise.all(older.map(name => caches.delete(name)));
    await self.clients.claim();
};

const fromCache = async (path, request) =>
    (await caches.match(path, { cacheName: CACHE, ignoreVary: true })) ?? fetch(request);

self.addEventListener("install", event => event.waitUntil(keepBuild()));
self.addEventListener("activate", event => event.waitUntil(dropOlderBuilds()));
self.addEventListener("fetch", event => {
    const { request } = event;
    const { origin, pathname } = new URL(request.url);
    if (origin !== self.location.origin) return;
    if (request.mode === "navigate" && (pathname === "/" || pathname.startsWith("/link/"))) {
        event.respondWith(fromCache("/", request));
    } else if (BUILD.files.includes(pathname)) {
        event.respondWith(fromCache(pathname, request));
    }
});
