import { createContext, useCallback, useRef } from "react";
import { ScrollView } from "react-native";
import { sizes } from "../../Config/theme";

/** Gives `reveal(view)`, which scrolls to a view inside the nearest form. */
export const Reveal = createContext(null);

/** The scrolling body of a page or a sheet. A `form` moves to a field whose error appears. */
const Scroller = ({ form, children, ...rest }) => {
    const scroller = useRef(null);
    const reveal = useCallback(
        view =>
            view.measureLayout(scroller.current.getInnerViewRef(), (x, y) =>
                scroller.current?.scrollTo({ y: Math.max(y - sizes.emblem, 0), animated: false }),
            ),
        [],
    );
    return (
        <ScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps="handled" {...rest}>
            <Reveal value={form ? reveal : null}>{children}</Reveal>
        </ScrollView>
    );
};

export default Scroller;
