/** Resolves to whether the link was handed over; a browser cannot tell if an app took it. */
export const openLink = async url => {
    window.open(url, /^https?:/i.test(url) ? "_blank" : "_self", "noopener");
    return true;
};

// The token is a credential, so it leaves the address bar and the history once read.
const takeLink = () => {
    const { href, pathname, hash } = window.location;
    if (!pathname.startsWith("/link/") || !hash) return null;
    window.history.replaceState(null, "", "/");
    return href;
};

/** Resolves to the whole URL that opened the app, or null. */
export const initialLink = async () => takeLink();

export const onLink = listener => {
    const check = () => {
        const url = takeLink();
        if (url) listener(url);
    };
    window.addEventListener("hashchange", check);
    return () => window.removeEventListener("hashchange", check);
};
