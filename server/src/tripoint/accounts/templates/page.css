:root {
  color-scheme: light dark;
  --background: #ffffff;
  --surface: #f7f7f8;
  --border: #e4e4e7;
  --border-strong: #d4d4d8;
  --text: #18181b;
  --text-secondary: #5b5b66;
  --accent-text: #6d28d9;
  --accent-fill: #7c3aed;
  --danger-text: #b91c1c;
  --danger-fill: #dc2626;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #09090b;
    --surface: #18181b;
    --border: #27272a;
    --border-strong: #3f3f46;
    --text: #fafafa;
    --text-secondary: #a1a1aa;
    --accent-text: #a78bfa;
    --danger-text: #f87171;
  }
}

* {
  box-sizing: border-box;
}
body {
  max-width: 42rem;
  margin: 0 auto;
  padding: 1.5rem 1.25rem 3rem;
  background: var(--background);
  color: var(--text-secondary);
  font:
    1rem/1.55 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
header {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  color: var(--text);
  font-weight: 700;
}
header svg,
a {
  color: var(--accent-text);
}
h1,
h2,
dt,
label,
strong {
  color: var(--text);
  font-weight: 600;
}
h1 {
  margin: 1.75rem 0 0.5rem;
  font-size: 1.875rem;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.025em;
}
h2 {
  margin: 2rem 0 0.5rem;
  font-size: 1.1875rem;
  font-weight: 700;
}
p,
dd {
  margin: 0 0 0.75rem;
}
.card {
  margin: 1.25rem 0;
  padding: 1rem;
  border: 1px solid var(--border);
  border-radius: 1.125rem;
  background: var(--surface);
}
.card > :last-child {
  margin-bottom: 0;
}
form {
  display: grid;
  gap: 0.5rem;
}
input,
button {
  width: 100%;
  min-height: 3.125rem;
  padding: 0.5rem 1rem;
  border-radius: 1rem;
  font: inherit;
}
input {
  border: 1px solid var(--border-strong);
  background: var(--background);
  color: var(--text);
}
input[aria-invalid] {
  border-color: var(--danger-text);
}
button {
  margin-top: 0.5rem;
  border: 0;
  background: var(--accent-fill);
  color: #ffffff;
  font-weight: 600;
  cursor: pointer;
}
button.destructive {
  background: var(--danger-fill);
}
:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}
[role='alert'] {
  margin: 0;
  color: var(--danger-text);
  font-size: 0.875rem;
}
footer {
  display: flex;
  flex-wrap: wrap;
  gap: 0 1.25rem;
  margin-top: 2.5rem;
  border-top: 1px solid var(--border);
  font-size: 0.875rem;
}
footer a {
  padding: 0.75rem 0;
  color: var(--text-secondary);
  text-decoration: none;
}
