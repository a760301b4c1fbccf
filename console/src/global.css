@import '@heroui/styles';
@import '@fontsource-variable/figtree';
@import '../../app/src/theme/colors.css';

@custom-variant light (@media not (prefers-color-scheme: dark));
@custom-variant dark (@media (prefers-color-scheme: dark));

@theme {
  --font-sans: 'Figtree Variable', system-ui, sans-serif;
  --text-xs: 0.8125rem;
  /* In pixels, so that a large text size enlarges the text but not the padding around it. */
  --spacing: 4px;
}

/* Generates the utilities. colors.css sets the values. */
@theme reference inline {
  --color-blue: var(--color-blue);
  --color-orange: var(--color-orange);
  --color-violet: var(--color-violet);
  --color-brown: var(--color-brown);
  --color-pink: var(--color-pink);
}

/* The variables that only HeroUI's web components have. */
:root {
  color-scheme: light dark;
  --default-hover: var(--color-default-hover);
  --segment-foreground: var(--foreground);
  --surface-tertiary: var(--default-hover);
  --fill: var(--surface-secondary);
  --surface-shadow: 0 0 0 0 transparent;
  --field-background: var(--surface);
  --field-foreground: var(--foreground);
  --field-border: var(--border);
  --field-border-width: 1px;
  --radius: 8px;
  --field-radius: 16px;
  --field-shadow: 0 0 0 0 transparent;

  @variant dark {
    --overlay-shadow: 0 0 0 1px var(--segment);
  }
}

/* Opaque, so that the text keeps its contrast on a selected row and on the page background. */
@utility bg-tint {
  background-color: color-mix(in srgb, currentColor 12%, var(--surface));
}

@layer base {
  body {
    @apply bg-background text-foreground antialiased;
  }
}

@layer components {
  .button {
    @apply h-auto min-h-11 max-w-full py-1 font-semibold whitespace-normal;
  }

  .button--icon-only {
    @apply w-11 shrink-0;
  }
}
