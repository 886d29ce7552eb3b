import { useAfterwards } from "../../Hooks/useAfterwards";

/** Draws its children a moment after the rest. It is for what lies below the part that people wait for. */
const Afterwards = ({ children }) => useAfterwards() && children;

export default Afterwards;
