// Hermes lacks these, so code that leans on them must fail here too.
delete Intl.Segmenter;
delete Intl.RelativeTimeFormat;

// Many tests make a write fail on purpose, and its report would bury other warnings.
const {warn} = console;
console.warn = (...parts) =>
  /^[\w ']+ failed\. /.test(String(parts[0])) || warn(...parts);
