import { latinNumerals } from "../numerals.js";
import { searchText } from "../search.js";

const phoneDigits = phone => phone && latinNumerals(phone).replace(/[^\d+]/g, "");

export const contactSearchText = ({ name, person, email, phone, phone2 }) =>
    searchText([name, person, email, phoneDigits(phone), phoneDigits(phone2)]);
