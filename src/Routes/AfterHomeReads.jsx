import { useEffect, useState } from "react";
import { useLocation, useShop } from "../Hooks";
import { homeReads } from "../Screens/home/firstReads";
import { readAhead } from "../stores/readAhead";

/** Holds its children back until Home's figures have been read, so that all is drawn at one go. */
const AfterHomeReads = ({ waits, children }) => {
    const shop = useShop();
    const location = useLocation();
    const [isRead, setRead] = useState(!waits || shop.counter.isLocked);
    useEffect(() => {
        if (!isRead) readAhead(shop, homeReads(shop, location)).then(() => setRead(true));
    }, [isRead, shop, location]);
    return isRead && children;
};

export default AfterHomeReads;
