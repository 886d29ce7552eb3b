import AREAS from "./tour/index.js";
import { button, goTo, tap } from "../support/browser.js";

/** The crowded shop from each entry of its drawer, with the roles that are offered each control. */
const TOUR = AREAS.flatMap(area => area.default);

/**
 * From Home, opens every screen of the role and calls `inspect(screen)`, which must wait for it.
 * Fails if the role is offered a control that belongs to another.
 */
export const tour = async (page, role, inspect) => {
    const ownOf = async (scope, stops) => {
        const offered = [];
        for (const { name, sheet } of stops.filter(({ roles }) => !roles.includes(role))) {
            if (sheet && !(await button(scope, sheet).count())) continue;
            if (sheet) await tap(page, sheet);
            if (await button(scope, name).count()) offered.push(name);
            if (sheet) await tap(page, "Close");
        }
        expect({ role, offered }).toEqual({ role, offered: [] });
        return stops.filter(({ roles }) => roles.includes(role));
    };
    const explore = async ({ screen, stops }) => {
        await inspect(screen);
        for (const next of await ownOf(page, stops)) {
            const { sheet, kind, name } = next;
            if (sheet) await tap(page, sheet);
            const control = kind ? page.getByRole(kind, { name, exact: true }) : button(page, name);
            await control.first().click();
            await explore(next);
            if (next.screen !== screen) await tap(page, "Back");
        }
    };

    await inspect("Home");
    const menu = page.getByRole("navigation");
    await tap(page, "Open menu");
    await button(menu, "Home").waitFor();
    const entries = await ownOf(menu, TOUR);
    await tap(menu, "Home");
    for (const entry of entries) {
        await goTo(page, entry.name);
        await explore(entry);
        if (await page.getByRole("dialog").count()) await tap(page, "Close");
        await tap(page, "Back");
    }
};
