import logins from '../logins.json';
import type { Ports } from './addresses';
import { LOOPBACK_HOST } from './server-environment';

const LABEL_WIDTH = 20;

function formatRow(label: string, value: string): string {
  return `  ${label.padEnd(LABEL_WIDTH)}${value}`;
}

export function formatSummary(host: string, ports: Ports): string {
  return [
    '',
    'Tafaddal Partner is running. Ctrl-C stops everything.',
    '',
    formatRow('Browser preview', `http://localhost:${ports.preview}`),
    formatRow('Customer simulator', `http://${host}:${ports.api}/simulator`),
    formatRow('Mail inbox', `http://${LOOPBACK_HOST}:${ports.inbox}`),
    formatRow('API', `http://${host}:${ports.api}`),
    formatRow('Metro (dev client)', `http://${host}:${ports.metro}`),
    formatRow('SMTP', `smtp://${LOOPBACK_HOST}:${ports.smtp}`),
    '',
    ...logins.accounts.map(({ role, email }) => formatRow(`Login: ${role}`, email)),
    formatRow('Password', logins.password),
    '',
  ].join('\n');
}
