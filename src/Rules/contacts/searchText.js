import { latinNumerals } from "../numerals.js";
import { searchText, wordsOf } from "../search.js";

const phoneDigits = phone => phone && latinNumerals(phone).replace(/[^\d+]/g, "");

export const contactSearchText = ({ name, person, email, area, phone, phone2 }) =>
    searchText([name, person, email, area, phoneDigits(phone), phoneDigits(phone2)]);

/** "Hill Road" and "hill  road" are one area. */
export const areaKey = area => wordsOf(area ?? "").join(" ") || null;
