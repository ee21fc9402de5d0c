// Conveniences only: every page works without them, so their buttons start hidden.

for (const button of document.querySelectorAll('[data-reveals]')) {
  const input = document.getElementById(button.dataset.reveals);
  const setRevealed = (isRevealed) => {
    input.type = isRevealed ? 'text' : 'password';
    button.textContent = isRevealed ? 'Hide' : 'Show';
  };
  button.hidden = false;
  button.addEventListener('click', () => setRevealed(input.type === 'password'));
  // Password managers offer to save only what was submitted in a password input.
  input.form.addEventListener('submit', () => setRevealed(false));
}

for (const button of document.querySelectorAll('[data-copies]')) {
  button.hidden = !navigator.clipboard;
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(document.getElementById(button.dataset.copies).innerText);
    button.textContent = 'Copied';
  });
}

// A second submit would cancel the first one's response, after its code has been used up.
const RESUBMIT_DELAY_MS = 5000;
for (const form of document.forms) {
  form.addEventListener('submit', (event) => {
    if (form.hasAttribute('aria-busy')) {
      event.preventDefault();
      return;
    }
    form.setAttribute('aria-busy', 'true');
    setTimeout(() => form.removeAttribute('aria-busy'), RESUBMIT_DELAY_MS);
  });
}
