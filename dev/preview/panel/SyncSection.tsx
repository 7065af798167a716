import { parameters, reloadPreview } from '../parameters';
import { createLoginName, previewLoginName } from '../services/sync/previewIdentity';
import { Button, ButtonRow, Checkbox, Section, type SectionProps } from './controls';

export function SyncSection({ preview }: SectionProps) {
  const { connectivity, identity } = preview.services;
  const { phase } = preview.store.getState().syncStatus;
  return (
    <Section title="Sync">
      <p>
        Test login {previewLoginName}. Sync is {parameters.sync === 'off' ? 'unavailable' : phase}.
      </p>
      <Checkbox
        label="Offline"
        value={!connectivity.isOnline()}
        onChange={isOffline => connectivity.setOnline(!isOffline)}
      />
      <Checkbox
        label="Signed out of the phone’s account"
        value={identity.loginName === null}
        onChange={isSignedOut => identity.switchAccount(isSignedOut ? null : previewLoginName)}
      />
      <ButtonRow>
        <Button label="Switch account" onClick={() => reloadPreview({ user: createLoginName() })} />
      </ButtonRow>
    </Section>
  );
}
