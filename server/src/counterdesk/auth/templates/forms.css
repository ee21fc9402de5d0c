form { display: flex; flex-direction: column; gap: 16px; }
.field { display: flex; flex-direction: column; gap: 6px; }
label { font-size: 0.875rem; font-weight: 600; }

input {
  width: 100%;
  min-height: 50px;
  padding: 0 14px;
  border: 1px solid var(--border-strong);
  border-radius: 12px;
  background: var(--input-background);
  color: var(--text);
  font: inherit;
}
input::placeholder { color: var(--text-muted); }
input:focus-visible { outline-offset: -1px; }
input[aria-invalid] { border-color: var(--danger); outline-color: var(--danger); }
input.code { min-height: 60px; font-size: 1.75rem; font-weight: 600; font-variant-numeric: tabular-nums; letter-spacing: 0.3em; text-align: center; }

.password { position: relative; }
.password input { padding-right: 4.5rem; }
.password .link { position: absolute; inset: 3px 6px 3px auto; }

.field-error { display: flex; gap: 6px; color: var(--danger); font-size: 0.875rem; font-weight: 500; }
.field-error .icon { width: 1rem; height: 1rem; margin-top: 0.125rem; }

.button, .link {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  border: 0;
  border-radius: 12px;
  font: inherit;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  -webkit-tap-highlight-color: transparent;
}
.button { width: 100%; min-height: 50px; padding: 8px 16px; background: var(--accent); color: var(--on-accent); font-weight: 700; }
form .button { margin-top: 8px; }
.button.secondary { min-height: 44px; background: var(--accent-tint); color: var(--accent-text); font-weight: 600; }
.link { min-height: 44px; padding: 0 8px; background: none; color: var(--accent-text); font-size: 0.9375rem; font-weight: 600; }
summary::-webkit-details-marker { display: none; }
.button:active, .link:active, form[aria-busy] .button { opacity: 0.7; }
