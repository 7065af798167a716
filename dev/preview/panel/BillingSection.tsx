import { Button, ButtonRow, Checkbox, Section, Select, type SectionProps } from './controls';

export function BillingSection({ preview }: SectionProps) {
  const { billing } = preview.services;
  const isOwned = billing.ownership.status === 'owned';
  return (
    <Section title="Billing">
      <p>The unlock is {billing.ownership.status.replace('_', ' ')}.</p>
      <Select
        label="Purchase result"
        value={billing.buyResult}
        options={['purchased', 'pending', 'cancelled', 'failed']}
        onChange={buyResult => Object.assign(billing, { buyResult })}
      />
      <Select
        label="Delay in milliseconds"
        value={billing.faults.delayMs}
        options={[0, 1000, 5000]}
        onChange={delayMs => Object.assign(billing.faults, { delayMs })}
      />
      <Checkbox
        label="Store unreachable"
        value={billing.faults.error !== null}
        onChange={isUnreachable => billing.setUnreachable(isUnreachable)}
      />
      <ButtonRow>
        <Button
          label="Approve pending"
          disabled={isOwned}
          onClick={() => billing.approvePendingPurchase()}
        />
        <Button label="Refund" disabled={!isOwned} onClick={() => billing.refundPurchase()} />
        <Button label="New store account" onClick={() => billing.resetOwnership()} />
      </ButtonRow>
    </Section>
  );
}
