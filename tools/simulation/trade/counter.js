export const trade = () => [];
