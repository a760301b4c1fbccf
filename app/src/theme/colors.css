/* Imported by the app and the console. Each defines the `light` and `dark` variants. */

@theme static {
  /* The hero card is dark green in both themes. */
  --color-hero-start: #0a6b59;
  --color-hero-end: #07473d;
  --color-hero-foreground: #ffffff;
  --color-hero-muted: #d3efe6;
  --color-hero-accent: #8ff0d2;

  /* Gauge arcs are graphics, so they are brighter than the text colors of the same meaning. */
  --color-gauge-success: #2fa45c;
  --color-gauge-warning: #f0b03c;
  --color-gauge-danger: #e0584b;
}

@layer theme {
  :root {
    @variant light {
      --background: #f1f5f3;
      --foreground: #10201c;
      --muted: #55645f;
      --surface: #ffffff;
      --surface-secondary: #e9efec;
      --overlay: #ffffff;
      --backdrop: #0609088c;
      --default: #e3ebe7;
      --default-foreground: #10201c;
      --segment: #ffffff;
      --border: #7f8e89;
      --separator: #e0e7e4;
      --accent: #0a6b59;
      --accent-foreground: #ffffff;
      --success: #176f38;
      --warning: #8a5200;
      --danger: #b42318;
      --danger-foreground: #ffffff;
      --surface-shadow: 0 0 0 0 transparent;
      --color-default-hover: #d8e2dd;
      --color-blue: #1561c0;
      --color-orange: #a84a00;
      --color-violet: #6740c8;
      --color-brown: #7d5230;
      --color-pink: #b4235f;
    }

    @variant dark {
      --background: #060908;
      --foreground: #f1f6f4;
      --muted: #9daba6;
      --surface: #161b1a;
      --surface-secondary: #232a28;
      --overlay: #161b1a;
      --backdrop: #000000b3;
      --default: #232a28;
      --default-foreground: #f1f6f4;
      --segment: #3a4441;
      --border: #66746f;
      --separator: #2a3230;
      --accent: #52d9b5;
      --accent-foreground: #04241d;
      --success: #6bdb8f;
      --warning: #f7be5a;
      --danger: #ff8f85;
      --danger-foreground: #2b0704;
      --surface-shadow: 0 0 0 0 transparent;
      --color-default-hover: #2e3734;
      --color-blue: #7db7ff;
      --color-orange: #ffa566;
      --color-violet: #b9a0ff;
      --color-brown: #d9ae87;
      --color-pink: #ff92be;
    }
  }
}
