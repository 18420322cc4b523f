import { getServiceOrigin } from '../browser/getServiceOrigin';
import { createDevSession, fetchTestLogins, type TestLogin } from '../devApi';
import type { PortName } from '../ports';

const RETRY_INTERVAL_MS = 2000;
const PHONE_HEIGHT = 920;

const apiBaseUrl = getServiceOrigin('server', 'page');
const previewOrigin = getServiceOrigin('preview', 'page');

function getElement<T extends HTMLElement>(
  selector: string,
  parent: ParentNode = document,
): T {
  const element = parent.querySelector<T>(selector);
  if (element === null) {
    throw new Error(`No element matches selector "${selector}"`);
  }
  return element;
}

const previewFrame = getElement<HTMLIFrameElement>('#preview');
const loginStatus = getElement('#login-status');

async function activateLogin({ email, role }: TestLogin): Promise<string> {
  if (role === 'operator') {
    await navigator.clipboard.writeText(email);
    return `Copied ${email}.`;
  }
  const token = await createDevSession(apiBaseUrl, email, role);
  previewFrame.src = `${previewOrigin}/?session=${encodeURIComponent(token)}`;
  return `Signed in as ${email}.`;
}

function appendLogin(login: TestLogin): void {
  const row = document.importNode(
    getElement<HTMLTemplateElement>('#login-template').content,
    true,
  );
  getElement('strong', row).textContent = login.email;
  getElement('span', row).textContent = login.description;
  const button = getElement('button', row);
  button.textContent = login.role === 'customer' ? 'Sign in' : 'Copy';
  button.onclick = async () => {
    loginStatus.textContent = await activateLogin(login).catch(String);
  };
  getElement(`#${login.role}-logins`).append(row);
}

/** Retries because this page is served before the dev server has finished compiling. */
async function showTestLogins(): Promise<void> {
  const logins = await fetchTestLogins(apiBaseUrl).catch(() => null);
  if (logins === null) {
    setTimeout(showTestLogins, RETRY_INTERVAL_MS);
    return;
  }
  loginStatus.textContent = '';
  logins.forEach(appendLogin);
  previewFrame.src = previewOrigin;
}

function fitPhoneToWindow(): void {
  const scale = Math.min(1, innerHeight / PHONE_HEIGHT);
  getElement('.phone').style.scale = String(scale);
}

for (const link of document.querySelectorAll<HTMLAnchorElement>(
  '[data-service]',
)) {
  link.href =
    getServiceOrigin(link.dataset.service as PortName, 'page') +
    link.dataset.path;
}
addEventListener('resize', fitPhoneToWindow);
fitPhoneToWindow();
void showTestLogins();
