const REFRESH_MS = 1000;
const shown = new Map();
let toastTimer;

function toast(text) {
  const status = document.getElementById('status');
  status.textContent = text;
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => status.replaceChildren(), 2 * REFRESH_MS);
}

async function copy(button) {
  try {
    await navigator.clipboard.writeText(button.textContent);
    toast('Скопировано');
  } catch {
    // A page opened over the network has no clipboard.
    getSelection().selectAllChildren(button);
  }
}

function lineOf({ title, note, value }) {
  const line = document.querySelector('template').content.cloneNode(true);
  const button = line.querySelector('button');
  line.querySelector('b').textContent = title;
  line.querySelector('p').textContent = note;
  button.textContent = value;
  button.hidden = !value;
  button.addEventListener('click', () => copy(button));
  return line;
}

async function ask(url, options) {
  const response = await fetch(url, options).catch(() => null);
  if (response?.ok) return response.json();
  toast('Сервер не отвечает');
  return null;
}

async function refresh() {
  const state = await ask('/dev/page.json');
  if (!state) return;
  document.getElementById('now').textContent = state.now;
  for (const [id, lines] of Object.entries(state.lists)) {
    // Redrawing an unchanged list would drop the selection and the focus.
    if (shown.get(id) === JSON.stringify(lines)) continue;
    shown.set(id, JSON.stringify(lines));
    document.getElementById(id).replaceChildren(...lines.map(lineOf));
  }
}

for (const button of document.querySelectorAll('[data-hours]')) {
  button.addEventListener('click', async () => {
    button.disabled = true;
    const body = JSON.stringify({ advanceHours: Number(button.dataset.hours) });
    if (await ask('/dev/clock', { method: 'POST', headers: { 'content-type': 'application/json' }, body }))
      toast('Часы переведены');
    await refresh();
    button.disabled = false;
  });
}

setInterval(refresh, REFRESH_MS);
await refresh();
