* { box-sizing: border-box; margin: 0; }
[hidden] { display: none !important; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

body {
  display: flex;
  flex-direction: column;
  gap: 32px;
  max-width: 28rem;
  min-height: 100svh;
  margin: 0 auto;
  padding: max(24px, env(safe-area-inset-top)) 24px max(24px, env(safe-area-inset-bottom));
  background: var(--background);
  color: var(--text);
  font: 1rem/1.45 system-ui, sans-serif;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: 100%;
}
main { display: flex; flex-direction: column; gap: 16px; }
h1 { font-size: 1.75rem; line-height: 1.15; letter-spacing: -0.02em; }
strong { color: var(--text); font-weight: 600; }
footer { margin-top: auto; color: var(--text-muted); font-size: 0.8125rem; text-align: center; text-wrap: balance; }

.lead { margin: -8px 0 8px; color: var(--text-muted); }
.muted { display: block; color: var(--text-muted); font-size: 0.875rem; }
.monospace { font-family: ui-monospace, Menlo, monospace; }
.email { overflow-wrap: anywhere; }

.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.brand { display: flex; align-items: center; gap: 14px; font-size: 1.125rem; font-weight: 700; letter-spacing: -0.01em; }
.mark, .tile { display: grid; flex: none; place-items: center; width: 36px; height: 36px; }
.mark { border-radius: 50%; background: var(--brand); color: var(--on-brand); box-shadow: 0 0 0 4px var(--accent-tint); }
.mark .icon { width: 20px; height: 20px; margin-top: -2px; }

.tile { border-radius: 10px; background: var(--accent-tint); color: var(--accent-text); }
.tile.success { background: var(--success-tint); color: var(--success); }
.tile.warning { background: var(--warning-tint); color: var(--warning); }
.tile.danger { background: var(--danger-tint); color: var(--danger); }
.tile.large { width: 64px; height: 64px; margin: 8vh 0 8px; border-radius: 16px; }
.tile.large .icon { width: 32px; height: 32px; }

.steps { display: flex; align-items: center; gap: 4px; margin-bottom: -4px; color: var(--text-muted); font-size: 0.8125rem; font-weight: 600; }
.steps span { width: 24px; height: 4px; border-radius: 2px; background: var(--border); }
.steps span:last-of-type { margin-right: 6px; }
.steps .reached { background: var(--accent); }

.card { display: flex; align-items: center; gap: 12px; padding: 12px; border: 1px solid var(--border); border-radius: 12px; background: var(--surface); }
.card > p { min-width: 0; }
.account { min-height: 62px; padding-block: 8px; font-size: 0.9375rem; font-weight: 600; }
.account .email { flex: 1; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.enrollment, .recovery { flex-direction: column; padding: 16px; text-align: center; }
.enrollment { padding-bottom: 4px; }
.enrollment img { max-width: 100%; height: auto; border-radius: 10px; }
.enrollment details { margin-top: -8px; }
.enrollment .monospace { max-width: 20ch; user-select: all; }
.recovery ul { display: grid; gap: 0.5em; padding: 4px 0; line-height: 1.25; list-style: none; }
.actions { display: flex; flex-wrap: wrap; gap: 8px; width: 100%; }
.actions .button { flex: 1 1 6rem; }
.reason summary { justify-content: start; padding: 0; }

@media (max-width: 359px) {
  body { gap: 24px; padding-inline: 16px; }
}
@media (min-width: 600px) {
  body { padding-top: 10vh; }
  footer { margin-top: 0; }
}
