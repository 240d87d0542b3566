import { APP_URL } from './app-url.js';

// The page never redeems the code, because mail scanners open links.
function showCode() {
  const code = /^#(\d{6})$/.exec(location.hash)?.[1];
  document.getElementById('valid-link').hidden = !code;
  document.getElementById('invalid-link').hidden = Boolean(code);
  if (!code) return;
  document.getElementById('code').textContent = code;
  document.getElementById('open-app').href = `${APP_URL}?code=${code}`;
}

showCode();
addEventListener('hashchange', showCode);
