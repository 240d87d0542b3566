const POLL_INTERVAL_MS = 1000;

const messageList = document.getElementById('message-list');
const messageBody = document.getElementById('message-body');

async function fetchJson(url) {
  return (await fetch(url)).json();
}

function showMessage(message, selectedRow) {
  for (const row of messageList.children) row.ariaCurrent = String(row === selectedRow);
  // The link names the loopback address, which a phone on the LAN cannot reach.
  const html = message.html.replaceAll('//127.0.0.1:', `//${location.hostname}:`);
  messageBody.srcdoc = html.replace('<head>', '<head><base target="_blank">');
}

function createMessageRow(message) {
  const row = document.getElementById('message-row').content.firstElementChild.cloneNode(true);
  const time = new Date(message.receivedAt).toLocaleTimeString();
  row.querySelector('strong').textContent = message.subject;
  row.querySelector('span').textContent = `${message.to} · ${time}`;
  row.addEventListener('click', () => showMessage(message, row));
  return row;
}

async function refreshMessages() {
  const messages = await fetchJson('/messages');
  if (messages.length === messageList.children.length) return;
  const isEmpty = messages.length === 0;
  messageList.replaceChildren(...messages.map(createMessageRow));
  messageList.hidden = isEmpty;
  messageBody.hidden = isEmpty;
  document.getElementById('empty-inbox').hidden = !isEmpty;
  if (!isEmpty) showMessage(messages[0], messageList.firstElementChild);
}

const { appUrl, demoEmail } = await fetchJson('/settings');
document.getElementById('demo-email').textContent = demoEmail;
document.getElementById('open-sign-in').href = appUrl;
await refreshMessages();
setInterval(refreshMessages, POLL_INTERVAL_MS);
