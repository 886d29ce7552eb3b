import { useQuery } from "@tanstack/react-query";
import { Image } from "react-native";
import { getPhoto } from "../../Api/sync/photos";
import { useShop } from "../../Hooks";

/** A stored photo, or `fallback` until it has reached this device. */
const Photo = ({ id, label, fallback, ...image }) => {
    const shop = useShop();
    const { data } = useQuery({
        queryKey: ["photo", id],
        queryFn: () => getPhoto(shop, id),
        // A photo never changes, so only one that has not arrived is asked for again.
        enabled: query => Boolean(id) && !query.state.data,
    });
    if (!data) return fallback;
    return (
        <Image
            source={{ uri: `data:image/jpeg;base64,${data}` }}
            accessibilityLabel={label}
            {...image}
        />
    );
};

export default Photo;
