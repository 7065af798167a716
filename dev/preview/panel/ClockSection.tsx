import { millisecondsInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { Button, ButtonRow, Section, type SectionProps } from './controls';

export function ClockSection({ preview }: SectionProps) {
  const { clock } = preview.services;
  return (
    <Section title="Clock">
      <p>{format(clock.getNow(), 'EEEE d MMMM yyyy, HH:mm')}</p>
      <ButtonRow>
        <Button label="+1 hour" onClick={() => clock.setNow(clock.getNow() + millisecondsInHour)} />
        <Button label="+1 day" onClick={() => clock.advanceDays(1)} />
        <Button label="+1 week" onClick={() => clock.advanceDays(7)} />
        <Button label="−1 day" onClick={() => clock.advanceDays(-1)} />
        <Button label="Real time" onClick={() => clock.setNow(Date.now())} />
      </ButtonRow>
    </Section>
  );
}
