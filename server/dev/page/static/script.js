const POLL_INTERVAL_MS = 1000;
const CODE_LIFETIME_SECONDS = 30;

const intakeForm = document.querySelector('#intake-form');
const capturesElement = document.querySelector('#captures');
let renderedCaptures = '';

function sendJson(method, path, body, headers = {}) {
  return fetch(path, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

// Unchanged content is left alone, so that a text selection survives the poll.
async function refreshCodes() {
  const codes = await (await fetch('/dev/page/codes')).json();
  for (const element of document.querySelectorAll('.one-time-code')) {
    const code = codes[element.dataset.email];
    if (element.textContent !== code) element.textContent = code;
  }
  const elapsedSeconds = (Date.now() / 1000) % CODE_LIFETIME_SECONDS;
  document.querySelector('#code-lifetime').value = CODE_LIFETIME_SECONDS - elapsedSeconds;
}

async function refreshCaptures() {
  const html = await (await fetch('/dev/page/captures')).text();
  if (html !== renderedCaptures) capturesElement.innerHTML = renderedCaptures = html;
}

async function pollServer() {
  await Promise.allSettled([refreshCodes(), refreshCaptures()]);
  setTimeout(pollServer, POLL_INTERVAL_MS);
}

async function postRequest() {
  const { intakeKey, name, contact, ticketNumber, body, ...newTicketFields } = Object.fromEntries(
    new FormData(intakeForm),
  );
  const request = {
    requester: { name, contact, kind: 'owner' },
    body,
    ...(ticketNumber ? { ticketNumber: Number(ticketNumber) } : newTicketFields),
  };
  const headers = { Authorization: `Bearer ${intakeKey}` };
  const response = await sendJson('POST', '/intake', request, headers);
  const result = await response.json();
  if (!response.ok) throw new Error(result.detail);
  return result.ticketNumber;
}

intakeForm.addEventListener('submit', async (event) => {
  event.preventDefault();
  const output = intakeForm.querySelector('output');
  try {
    output.value = `Posted to ticket #${await postRequest()}`;
    output.className = 'success';
  } catch (error) {
    output.value = error.message;
    output.className = 'failure';
  }
});

document.querySelector('#ai-form').addEventListener('change', ({ target }) => {
  sendJson('PUT', '/dev/ai', { mode: target.value });
});

capturesElement.addEventListener('click', ({ target }) => {
  const pushId = target.closest('[data-push-id]')?.dataset.pushId;
  if (pushId) sendJson('POST', `/dev/pushes/${pushId}/tap`);
});

pollServer();
