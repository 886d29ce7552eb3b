import { QueryObserver } from "@tanstack/react-query";
import { queryClient, refreshQueries } from "../../src/stores/queries.js";

const stops = [];
afterEach(() => stops.splice(0).forEach(stop => stop()));

/** A query on a screen. Each read takes `source.value` as it starts, and answers a while later. */
const watch = source => {
    const screen = { reads: 0, inFront: true };
    const observer = new QueryObserver(queryClient, {
        queryKey: [stops.length, expect.getState().currentTestName],
        enabled: () => screen.inFront,
        queryFn: () => {
            screen.reads += 1;
            const { value } = source;
            return new Promise(resolve => setTimeout(resolve, 5, value));
        },
    });
    stops.push(observer.subscribe(result => (screen.shown = result.data)));
    return screen;
};

test("a first read that began before a change is done again, once for a burst of changes", async () => {
    const source = { value: "old" };
    const screen = watch(source);
    source.value = "new";
    await Promise.all([refreshQueries(), refreshQueries(), refreshQueries()]);
    expect(screen).toMatchObject({ shown: "new", reads: 2 });
});

test("after a save that leads to another screen, neither screen reads a second time", async () => {
    const left = watch({ value: "till" });
    const refreshed = refreshQueries();
    left.inFront = false;
    const opened = watch({ value: "receipt" });
    await refreshed;
    expect([left.reads, opened.reads]).toEqual([1, 1]);
});
