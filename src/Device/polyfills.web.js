// Browsers have everything that polyfills.js adds to Hermes.
