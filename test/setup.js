// Hermes lacks these, so code that leans on them must fail here too.
delete Intl.Segmenter;
delete Intl.RelativeTimeFormat;

// These would bury other warnings. Many tests make a write fail on purpose, and
// animations list their dependencies for the browser's sake.
const EXPECTED = /^[\w ']+ failed\. |^\[Reanimated\] Dependencies should only/;
const {warn} = console;
console.warn = (...parts) => EXPECTED.test(String(parts[0])) || warn(...parts);
