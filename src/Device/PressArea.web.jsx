import { styleAttributes } from "./browser/styleAttributes";

const keepFocus = event => event.preventDefault();

/**
 * The browser's own button, which page.css fades while it is held. A Pressable would be drawn again
 * at each hover, focus and press. One that `keepsFocus` leaves it in the field being typed in.
 */
const PressArea = ({
    style,
    keepsFocus,
    onPress,
    onPressIn,
    testID,
    accessibilityHint,
    ...attributes
}) => {
    const { className, style: inline } = styleAttributes(style);
    const pressIn =
        onPressIn &&
        (({ pageX, pageY, timeStamp }) =>
            onPressIn({ nativeEvent: { pageX, pageY, timestamp: timeStamp } }));
    return (
        <button
            type="button"
            className={`view press ${className}`}
            style={inline}
            data-testid={testID}
            aria-description={accessibilityHint}
            onMouseDown={keepsFocus ? keepFocus : undefined}
            onPointerDown={pressIn}
            onKeyDown={pressIn}
            onClick={event => {
                event.stopPropagation();
                onPress(event);
            }}
            {...attributes}
        />
    );
};

export default PressArea;
