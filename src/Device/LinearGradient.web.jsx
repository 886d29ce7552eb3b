import { View } from "react-native";
import { madeOnce } from "../madeOnce";

const painted = madeOnce(backgroundImage => ({ backgroundImage }));

const TOP = { x: 0.5, y: 0 };
const BOTTOM = { x: 0.5, y: 1 };

export const LinearGradient = ({
    colors,
    locations,
    start = TOP,
    end = BOTTOM,
    style,
    ...rest
}) => {
    const angle = Math.atan2(end.x - start.x, start.y - end.y);
    const stops = colors.map((color, index) =>
        locations ? `${color} ${locations[index] * 100}%` : color,
    );
    const backgroundImage = `linear-gradient(${angle}rad, ${stops.join(", ")})`;
    return <View {...rest} style={[style, painted(backgroundImage)]} />;
};

export default LinearGradient;
