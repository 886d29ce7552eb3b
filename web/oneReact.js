import { createRequire } from "node:module";

const ID = "\0one-react";

/**
 * A Vite plugin that turns React into an ES module once. Otherwise each of some hundred modules that
 * import it would make a copy as the app starts, and reach every hook through a getter.
 */
export const oneReact = () => ({
    name: "one-react",
    apply: "build",
    enforce: "pre",
    resolveId: {
        filter: { id: /^react$/ },
        handler: (_, importer, { kind }) =>
            kind === "import-statement" && importer !== ID ? ID : null,
    },
    load: {
        filter: { id: /one-react$/ },
        handler() {
            const names = Object.keys(createRequire(import.meta.url)("react"));
            return `import React from "react"; export default React; export const { ${names} } = React;`;
        },
    },
});
