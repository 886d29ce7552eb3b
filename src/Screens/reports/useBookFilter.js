import { useState } from "react";
import { useDateRange } from "../../Hooks";

/** A period and a location. `query` is what the Api takes; without a location it covers them all. */
export const useBookFilter = ({ preset, locationId: first } = {}) => {
    const [range, setRange] = useDateRange(preset);
    const [locationId, setLocationId] = useState(first);
    return {
        range,
        setRange,
        locationId,
        setLocationId,
        query: { from: range.from, to: range.to, locationId },
    };
};
