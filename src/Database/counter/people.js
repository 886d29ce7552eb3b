import { peopleOf } from "../../Rules/counter/people.js";
import { allRows } from "../rows.js";

export const readPeople = async db =>
    peopleOf(...(await Promise.all([allRows(db, "member"), allRows(db, "staff")])));

/** The SQL condition for one person's documents, or for everyone's. */
export const byPerson = personId =>
    personId
        ? { sql: "coalesce(staffId, userId) = ?", params: [personId] }
        : { sql: "1", params: [] };
