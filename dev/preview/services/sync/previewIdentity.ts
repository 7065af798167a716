import { v4 as createUuid } from 'uuid';
import { FakeIdentity } from '../../../fakes/FakeIdentity';
import { parameters } from '../../parameters';

const DEFAULT_LOGIN_KEY = 'snipling:defaultLogin';

export function createLoginName(): string {
  return `user-${createUuid().slice(0, 8)}`;
}

/** The devices of one browser profile share a random login, so a new profile starts empty. */
function getDefaultLoginName(): string {
  const loginName = localStorage.getItem(DEFAULT_LOGIN_KEY) ?? createLoginName();
  localStorage.setItem(DEFAULT_LOGIN_KEY, loginName);
  return loginName;
}

export const previewLoginName = parameters.user ?? getDefaultLoginName();

export const previewIdentity = new FakeIdentity(
  previewLoginName,
  parameters.platform === 'android',
);
