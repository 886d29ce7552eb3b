import business from "./business.js";
import location from "./location.js";
import member from "./member.js";

export const documents = [];

export const rows = [business, location, member];
