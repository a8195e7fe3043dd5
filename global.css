@tailwind base;
@tailwind components;
@tailwind utilities;

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

/* As on a device, a word that is too long for its place breaks, and pushes nothing out of view. */
div,
h1,
h2,
h3 {
  min-width: 0;
}

/* In a low or much enlarged window, a head and a foot would leave no room between them. So they scroll along. */
@media screen(low) {
  body main {
    overflow-y: auto !important;
  }

  body main > * {
    min-height: 36rem !important;
  }
}

@media (prefers-reduced-motion: reduce) {
  body * {
    transition-duration: 0s !important;
  }
}
