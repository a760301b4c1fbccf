@import '@heroui/styles';
@import '@fontsource-variable/figtree';

@theme {
  --font-sans: 'Figtree Variable', system-ui, sans-serif;

  /* The hero card is dark green in both themes. */
  --color-hero-start: #0a6b59;
  --color-hero-end: #07473d;
  --color-hero-foreground: #ffffff;
  --color-hero-muted: #d3efe6;
  --color-hero-accent: #8ff0d2;
}

@theme inline {
  --color-blue: var(--blue);
  --color-orange: var(--orange);
  --color-violet: var(--violet);
  --color-brown: var(--brown);
  --color-pink: var(--pink);
}

/* The values match app/src/global.css. */
:root {
  color-scheme: light;
  --background: #f1f5f3;
  --foreground: #10201c;
  --muted: #55645f;
  --surface: #ffffff;
  --surface-secondary: #e9efec;
  --overlay: #ffffff;
  --backdrop: #0609088c;
  --default: #e9efec;
  --default-hover: #d8e2dd;
  --segment: #ffffff;
  --border: #7f8e89;
  --separator: #e0e7e4;
  --accent: #0a6b59;
  --accent-foreground: #ffffff;
  --success: #176f38;
  --warning: #8a5200;
  --danger: #b42318;
  --danger-foreground: #ffffff;
  --blue: #1561c0;
  --orange: #a84a00;
  --violet: #6740c8;
  --brown: #7d5230;
  --pink: #b4235f;

  --default-foreground: var(--foreground);
  --segment-foreground: var(--foreground);
  --surface-tertiary: var(--default-hover);
  --fill: var(--surface-secondary);
  --surface-shadow: 0 0 0 0 transparent;
  --field-background: var(--surface);
  --field-foreground: var(--foreground);
  --field-border: var(--border);
  --field-border-width: 1px;
  --field-radius: 1rem;
  --field-shadow: 0 0 0 0 transparent;

  @media (prefers-color-scheme: dark) {
    color-scheme: dark;
    --background: #060908;
    --foreground: #f1f6f4;
    --muted: #9daba6;
    --surface: #161b1a;
    --surface-secondary: #232a28;
    --overlay: #161b1a;
    --overlay-shadow: 0 0 0 1px #3a4441;
    --backdrop: #000000b3;
    --default: #232a28;
    --default-hover: #2e3734;
    --segment: #3a4441;
    --border: #66746f;
    --separator: #2a3230;
    --accent: #52d9b5;
    --accent-foreground: #04241d;
    --success: #6bdb8f;
    --warning: #f7be5a;
    --danger: #ff8f85;
    --danger-foreground: #2b0704;
    --blue: #7db7ff;
    --orange: #ffa566;
    --violet: #b9a0ff;
    --brown: #d9ae87;
    --pink: #ff92be;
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
    @apply h-11 font-semibold;
  }

  .button--icon-only {
    @apply w-11 shrink-0;
  }
}
