@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/utilities.css' source(none);
@import 'nativewind/theme';

@config './tailwind.config.ts';
@source '../app';
@source '../components';
@source '../features';

/* A rem is 14 on a phone and 16 in a browser, so sizes are given in px. */
@theme {
  --spacing: 4px;
}
