import { useEffect, useState } from "react";
import Button from "./Button";

const DOUBLE_TAP_MS = 350;

/** A button that appears under the finger, and so must not take the second half of a double tap. */
const LateButton = ({ disabled, ...button }) => {
    const [early, setEarly] = useState(true);
    useEffect(() => {
        const timer = setTimeout(() => setEarly(false), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, []);
    return <Button disabled={disabled || early} {...button} />;
};

export default LateButton;
