/**
 * A Vite plugin that builds the app as one classic script. A browser compiles all of such a script
 * once, as the service worker stores it. It would compile a module again at every start. The few styles
 * stand in the page, which saves a fetch.
 */
export const quickStart = () => ({
    name: "quick-start",
    apply: "build",
    config: () => ({
        define: { "import.meta.url": "location.href" },
        build: {
            modulePreload: false,
            cssCodeSplit: false,
            rolldownOptions: {
                checks: { emptyImportMeta: false },
                output: { format: "iife", codeSplitting: false },
            },
        },
    }),
    transformIndexHtml: {
        order: "post",
        handler(html, { bundle }) {
            const styles = Object.values(bundle).find(({ fileName }) => fileName.endsWith(".css"));
            delete bundle[styles.fileName];
            return html
                .replace('<script type="module" crossorigin', "<script defer")
                .replace(/<link rel="stylesheet"[^>]*>/, () => `<style>${styles.source}</style>`);
        },
    },
});
