import { useElapsed } from "../../Hooks/useElapsed";

export const AFTERWARDS_MS = 100;

/** Draws its children a moment after the rest. It is for what lies below the part that people wait for. */
const Afterwards = ({ children }) => useElapsed(AFTERWARDS_MS) && children;

export default Afterwards;
