const isMount = chunk => chunk.name === "mount";

/** A Vite plugin that has the browser fetch and compile the app's code while SQLite's thread starts. */
export const quickStart = () => ({
    name: "quick-start",
    transformIndexHtml(_, { bundle = {} }) {
        const mount = Object.values(bundle).find(isMount);
        return (mount ? [mount.fileName, ...mount.imports] : []).map(file => ({
            tag: "link",
            attrs: { rel: "modulepreload", href: `/${file}` },
            injectTo: "head",
        }));
    },
});
