@tailwind base;
@tailwind components;
@tailwind utilities;

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

@media (prefers-reduced-motion: reduce) {
  body * {
    transition-duration: 0s !important;
  }
}
