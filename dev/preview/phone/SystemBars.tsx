import { format } from 'date-fns/format';
import type { Clock } from '../../../src/services/Clock';
import { useClockTime } from '../useClockTime';
import './systemBars.css';

/** Draws the status bar and the home bar over the app, and gives it their safe-area insets. */
export function SystemBars({ clock }: { clock: Clock }) {
  const now = useClockTime(clock);
  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar" data-time={format(now, 'H:mm')}>
        <svg viewBox="0 0 76 13">
          {[4.5, 7, 9.5, 12].map((height, index) => (
            <rect key={height} x={index * 5} y={12.5 - height} width={3.2} height={height} rx={1} />
          ))}
          <g fill="none" stroke="currentColor" strokeWidth={2} strokeLinecap="round">
            <path d="M26 4.6a10.5 10.5 0 0 1 14 0M28.8 7.8a6.3 6.3 0 0 1 8.4 0" />
            <rect x={48.5} y={0.5} width={24} height={12} rx={3.8} strokeWidth={1} opacity={0.4} />
          </g>
          <circle cx={33} cy={11} r={1.7} />
          <rect x={50.5} y={2.5} width={20} height={8} rx={2} />
          <rect x={74} y={4.5} width={1.5} height={4} rx={0.75} opacity={0.4} />
        </svg>
      </div>
      <div className="home-bar" />
    </div>
  );
}
