export const defaultServerUrl = () => window.location.origin;
