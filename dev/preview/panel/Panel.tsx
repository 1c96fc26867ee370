import { ClockControls } from './ClockControls';
import { DataControls } from './DataControls';
import './panel.css';
import { PendingReminders } from './PendingReminders';
import { PhoneSettings } from './PhoneSettings';

export function Panel() {
  return (
    <aside className="panel" aria-label="Preview controls">
      <header>
        <h2>Betimes preview</h2>
        <p>The real app, with your browser as its phone.</p>
      </header>
      <DataControls />
      <ClockControls />
      <PhoneSettings />
      <PendingReminders />
    </aside>
  );
}
