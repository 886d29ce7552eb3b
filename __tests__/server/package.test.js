import { readFileSync } from "node:fs";
import path from "node:path";

const { bin, files, dependencies } = JSON.parse(readFileSync("package.json"));

const importsOf = file =>
    readFileSync(file, "utf8").match(/(?<=\b(from |import |import\()")[^"\s]+(?=")/g) ?? [];

test("the package holds every file and library that the server and its demo import", () => {
    const reached = new Set(Object.values(bin).map(path.normalize));
    const libraries = new Set();
    for (const file of reached) {
        for (const name of importsOf(file)) {
            if (name.startsWith(".")) reached.add(path.join(path.dirname(file), name));
            else if (!name.startsWith("node:")) libraries.add(/^(@[^/]+\/)?[^/]+/.exec(name)[0]);
        }
    }
    const packed = ["package.json", ...files];
    const isPacked = file => packed.some(entry => `${file}/`.startsWith(`${entry}/`));

    expect(reached).toContain("tools/demo/seedDemo.js");
    expect([...reached].filter(file => !isPacked(file))).toEqual([]);
    expect([...libraries].filter(name => !dependencies[name])).toEqual([]);
});
