:root {
  color-scheme: light dark;
  --accent: light-dark(#007bb5, #00aeef);
  --on-accent: light-dark(#ffffff, #04202b);
  --accent-text: light-dark(#006a9c, #3cc3f5);
  --accent-tint: light-dark(#e0f5fd, #19343d);
  --background: light-dark(#f8f9fa, #121212);
  --surface: light-dark(#ffffff, #1e1e1e);
  --surface-muted: light-dark(#edf0f2, #2c2c2c);
  --text: light-dark(#1a1a1a, #f8f9fa);
  --text-muted: light-dark(#5b6769, #a8a8a8);
  --border: light-dark(#e0e0e0, #333333);
  --danger: light-dark(#c0301f, #ff8a7d);
  --success: light-dark(#146c3a, #55db8e);
}
* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
body {
  max-width: 1180px;
  margin: auto;
  padding: 32px 16px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
  margin-bottom: 24px;
}
header div {
  flex: 1 1 240px;
}
.mark {
  width: 52px;
  border-radius: 14px;
  background: #00aeef;
  fill: none;
  stroke: white;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
h1 {
  font-size: 28px;
  line-height: 1.2;
}
h2 {
  font-size: 18px;
}
p,
time {
  color: var(--text-muted);
  font-size: 14px;
}
code {
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--surface-muted);
  color: var(--text);
  font-size: 13px;
  user-select: all;
}
pre {
  margin-top: 8px;
  font: inherit;
  white-space: pre-wrap;
}
main,
#captures,
.column {
  display: grid;
  gap: 16px;
}
main {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 420px), 1fr));
}
#captures {
  grid-column: 1 / -1;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 300px), 1fr));
}
section {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
ul {
  display: grid;
  gap: 8px;
  padding: 0;
  list-style: none;
}
ul,
form {
  margin-top: 16px;
}
progress {
  display: block;
  width: 100%;
  height: 4px;
  margin-top: 12px;
  accent-color: var(--accent);
}
.login {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}
.login + .login {
  padding-top: 8px;
  border-top: 1px solid var(--border);
}
.one-time-code,
.count {
  flex: none;
  background: var(--accent-tint);
  color: var(--accent-text);
}
.one-time-code {
  padding: 6px 12px;
  border-radius: 10px;
  font-size: 18px;
  font-weight: 700;
  letter-spacing: 2px;
}
.count {
  padding: 2px 8px;
  border-radius: 10px;
  font-size: 12px;
  vertical-align: middle;
}
.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.choices label {
  padding: 10px 14px;
  border: 1px solid var(--border);
  border-radius: 22px;
  cursor: pointer;
  accent-color: var(--accent);
}
.choices label:has(:checked) {
  border-color: var(--accent);
  background: var(--accent-tint);
}
.fields {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: end;
  gap: 14px;
}
.fields label {
  display: grid;
  gap: 4px;
  font-size: 13px;
  font-weight: 600;
}
.fields .wide {
  grid-column: 1 / -1;
}
.fields :is(input, select, textarea) {
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font:
    16px Inter,
    system-ui,
    sans-serif;
}
.button {
  padding: 12px 20px;
  border: 0;
  border-radius: 12px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  background: var(--accent-tint);
  color: var(--accent-text);
}
button:active,
.button:active {
  opacity: 0.7;
}
output {
  align-self: center;
  font-weight: 600;
}
.success {
  color: var(--success);
}
.failure {
  color: var(--danger);
}
.capture {
  width: 100%;
  padding: 12px;
  border: 1px solid var(--border);
  border-left: 4px solid var(--accent);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
}
button.capture {
  cursor: pointer;
}
.capture.urgent {
  border-left-color: var(--danger);
}
.capture time {
  float: right;
  margin-left: 8px;
}
.capture span {
  display: block;
}
.capture .action {
  margin-top: 4px;
  color: var(--accent-text);
  font-size: 13px;
  font-weight: 600;
}
.empty {
  padding: 24px 16px;
  border: 1px dashed var(--border);
  border-radius: 12px;
  color: var(--text-muted);
  text-align: center;
}
