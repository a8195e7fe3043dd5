@tailwind base;
@tailwind components;
@tailwind utilities;

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

/* Tailwind's reset would win over placeholderTextColor, with too little contrast. */
input::placeholder,
textarea::placeholder {
  color: var(--faint);
}

@media (prefers-reduced-motion: reduce) {
  body * {
    transition-duration: 0s !important;
  }
}
