import { dotted } from "../../../Config/phrases";

export const lineTitle = ({ name, pack }) => dotted(name, pack?.name);
