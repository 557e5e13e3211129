@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url(Poppins-Regular.ttf);
}

@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url(Poppins-SemiBold.ttf);
}

/* The colors are those of the app's theme. */
:root {
  color-scheme: light dark;
  --background: #f1f5fa;
  --surface: #fff;
  --surface-variant: #e9eff7;
  --header: #10151f;
  --on-header: #fff;
  --on-header-variant: #a3afc2;
  --on-surface: #10151f;
  --on-surface-variant: #566275;
  --outline: #d5deea;
  --primary: #0a66d6;
  --on-primary: #fff;
  --primary-container: #e0eeff;
  --success: #14733f;
  --success-container: #dcf5e5;
  --warning: #8a5200;
  --warning-container: #fff0d1;
  --error: #c22c17;
  --error-container: #ffe6e0;
  --gradient-start: #0a5fd0;
  --gradient-end: #19b2f0;
  --accent: #b8f23d;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a0e15;
    --surface: #171e2b;
    --surface-variant: #232c3d;
    --header: #171e2b;
    --on-surface: #f2f5fa;
    --on-surface-variant: #a3afc2;
    --outline: #313c50;
    --primary: #62b4ff;
    --on-primary: #06203f;
    --primary-container: #14304f;
    --success: #7ddfa3;
    --success-container: #133524;
    --warning: #ffc866;
    --warning-container: #3b2b0b;
    --error: #ff8f7a;
    --error-container: #461a12;
    --gradient-start: #0b3f8c;
    --gradient-end: #0c5c8f;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--on-surface);
  font:
    0.9375rem/1.47 Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
strong {
  font-weight: 600;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.33;
}
h2 {
  font-size: 1.0625rem;
}
a {
  color: var(--primary);
}
ul {
  padding-left: 20px;
  color: var(--on-surface-variant);
}
:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}
.header :focus-visible {
  outline-color: var(--accent);
}

.secondary {
  color: var(--on-surface-variant);
}
.caption {
  color: var(--on-surface-variant);
  font-size: 0.8125rem;
}
.footer {
  text-align: center;
}
.footer a {
  display: inline-block;
  padding: 12px;
}

.header {
  position: relative;
  border-radius: 0 0 24px 24px;
  background: var(--header);
  color: var(--on-header);
}

.header-content {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 28px;
  max-width: 1040px;
  min-height: 72px;
  margin: auto;
  padding: 12px 20px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.25rem;
  font-weight: 600;
}

.gradient {
  min-height: 420px;
  margin-top: -24px;
  padding: 48px 16px;
  background: linear-gradient(
      var(--gradient-start) 130px,
      var(--gradient-end) 240px,
      var(--background) 420px
    )
    no-repeat;
}

.page {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  max-width: 1000px;
  margin: auto;
}
.page.narrow {
  max-width: 460px;
}
.page-title {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 8px;
  color: var(--on-header);
}

.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
  padding: 20px;
  border-radius: 28px;
  background: var(--surface);
  box-shadow: 0 2px 10px #10151f0f;
}

.card.centered {
  justify-items: center;
  padding-top: 32px;
  text-align: center;
}

.icon-definitions {
  position: absolute;
  width: 0;
  height: 0;
}

.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.9;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.emblem {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--tone-container, var(--primary-container));
  color: var(--tone, var(--primary));
}

.emblem.large {
  width: 104px;
  height: 104px;
}
.emblem.large .icon {
  width: 50px;
  height: 50px;
  stroke-width: 1.6;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 8px 22px;
  border: 0;
  border-radius: 26px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button.wide {
  width: 100%;
  min-height: 52px;
  margin-top: 4px;
}
.button.tonal {
  background: var(--tone-container, var(--primary-container));
  color: var(--tone, var(--primary));
}
.button:hover {
  opacity: 0.9;
}
.button:active {
  opacity: 0.75;
}

/* Inline blocks, unlike grid items, are copied without line breaks between them. */
.code {
  width: 100%;
  margin: 8px 0;
  font-size: 1.625rem;
  font-weight: 600;
  white-space: nowrap;
  user-select: all;
}

.code span {
  display: inline-block;
  width: calc((100% - 30px) / 6);
  padding: 11px 0;
  border-radius: 16px;
  background: var(--surface-variant);
}

.code span + span {
  margin-left: 6px;
}

.steps {
  display: grid;
  gap: 12px;
  padding: 0;
  list-style: none;
}
.steps li {
  position: relative;
  min-height: 30px;
  padding: 4px 0 0 42px;
  counter-increment: step;
}

.steps li::before {
  content: counter(step);
  position: absolute;
  inset: 0 auto auto 0;
  width: 30px;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--primary);
  font-weight: 600;
  line-height: 30px;
  text-align: center;
}
