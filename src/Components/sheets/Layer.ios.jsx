import pLimit from "p-limit";
import { createContext, useContext, useEffect, useLayoutEffect, useState } from "react";
import { Keyboard, Modal } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { durations } from "../../Config/theme";

// React Native asks UIKit just once to present or dismiss a Modal. UIKit may ignore a presentation
// while another Modal is leaving, and dismisses only the upper of two that close together. So
// Modals take turns, and a layer opened from inside one is a plain view over the window.

const inTurn = pLimit(1);
const Presentation = createContext(null);

const OuterLayer = ({ children, ...modal }) => {
    const [stage, setStage] = useState("waiting");
    useEffect(() => {
        let leave;
        const left = new Promise(resolve => (leave = resolve));
        inTurn(() => {
            setStage("presenting");
            return left;
        });
        return () => setTimeout(leave, durations.dismissal);
    }, []);
    return (
        <Modal visible={stage !== "waiting"} onShow={() => setStage("shown")} {...modal}>
            <Presentation value={stage}>{children}</Presentation>
        </Modal>
    );
};

const InnerLayer = ({ children }) => {
    useLayoutEffect(() => Keyboard.dismiss(), []);
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
};

const Layer = props => {
    const stage = useContext(Presentation);
    if (!stage) return <OuterLayer {...props} />;
    // Added any sooner, it would lie under the Modal.
    return stage === "shown" ? <InnerLayer {...props} /> : null;
};

export default Layer;
