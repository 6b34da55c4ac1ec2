// Hermes lacks these, so code that leans on them must fail here too.
delete Intl.Segmenter;
delete Intl.RelativeTimeFormat;
