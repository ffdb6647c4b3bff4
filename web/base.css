/* The --color-*, --map-* and --shadow-* variables come from src/theme/tokens.ts, through theme.ts. */

@font-face {
  font-family: Pretendard;
  font-weight: 400;
  font-display: swap;
  src: url('./fonts/Pretendard-Regular.subset.woff2') format('woff2');
}

@font-face {
  font-family: Pretendard;
  font-weight: 700;
  font-display: swap;
  src: url('./fonts/Pretendard-Bold.subset.woff2') format('woff2');
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 3px solid var(--color-primary);
  outline-offset: 2px;
}

body {
  display: flex;
  min-height: 100dvh;
  background: var(--color-background);
  color: var(--color-text);
  font:
    1rem/1.4 Pretendard,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.25;
  letter-spacing: -0.02em;
}
p {
  color: var(--color-textSecondary);
}

.brand {
  position: absolute;
  z-index: 1;
  top: max(16px, env(safe-area-inset-top));
  left: 16px;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px 14px 6px 6px;
  border-radius: 14px;
  background: var(--color-card);
  box-shadow: var(--shadow-floating);
  font-size: 16px;
  font-weight: 700;
}

.brand img {
  width: 32px;
  height: 32px;
  padding: 3px;
  border-radius: 9px;
  background: var(--map-shaded);
}

.card {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  width: min(26rem, 100% - 32px);
  margin: auto;
  padding: 32px 24px;
  border: 1px solid var(--color-border);
  border-radius: 24px;
  background: var(--color-card);
  text-align: center;
}

body:has(.card:not([hidden])) {
  padding-block: 76px;
}

.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: var(--tone-tint);
  color: var(--tone);
}

.disc svg {
  width: 50%;
  height: 50%;
}
.card .disc {
  width: 72px;
  height: 72px;
  margin-bottom: 12px;
}

.button {
  align-self: stretch;
  margin-top: 16px;
  padding: 15px 16px;
  border-radius: 14px;
  background: var(--color-primaryFill);
  color: var(--color-onFill);
  font-weight: 700;
  text-decoration: none;
}

.button:active,
button:active {
  opacity: 0.8;
}

.note {
  margin-top: 16px;
  padding-top: 20px;
  border-top: 1px solid var(--color-border);
  font-size: 0.875rem;
}
.note h2 {
  margin-bottom: 4px;
  font-size: inherit;
}
