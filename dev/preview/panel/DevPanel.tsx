import {type ReactElement, useState} from 'react';

import {DAY_MS, MINUTE_MS} from '../../../src/domain/dates';
import {BILLING_OUTCOMES} from '../../fakes/billing';
import type {PreviewApi} from '../previewApi';
import {OptionSelect} from './OptionSelect';

const CLOCK_STEPS_MS = {
  '2 minutes': 2 * MINUTE_MS,
  '1 day': DAY_MS,
  '7 days': 7 * DAY_MS,
  '30 days': 30 * DAY_MS,
};

export function DevPanel({getApi}: {getApi(): PreviewApi}): ReactElement {
  const [clockText, setClockText] = useState('');
  const [serverText, setServerText] = useState('');

  function resumeAfter(durationMs: number): void {
    getApi().resumeAfter(durationMs);
    setClockText(new Date(getApi().services.clock.now()).toLocaleString());
  }

  function connectInMemoryServer(): void {
    getApi().connectInMemoryServer((email, code) =>
      setServerText(`Code for ${email}: ${code}`),
    );
    setServerText('Connected until the page reloads.');
  }

  return (
    <aside>
      <h1>Tallyjar preview</h1>
      <fieldset>
        <legend>Data</legend>
        <button onClick={() => getApi().loadSampleData()}>
          Load sample data
        </button>
        <button onClick={() => location.assign('?reset=true')}>Reset</button>
      </fieldset>
      <fieldset>
        <legend>Leave the app and return after</legend>
        {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
          <button key={label} onClick={() => resumeAfter(durationMs)}>
            {label}
          </button>
        ))}
        <output>{clockText}</output>
      </fieldset>
      <fieldset>
        <legend>Billing</legend>
        <OptionSelect
          label="Outcome"
          values={BILLING_OUTCOMES}
          onChange={outcome => {
            getApi().services.billing.outcome = outcome;
          }}
        />
        <button
          onClick={() => {
            getApi().services.billing.approvePendingPurchases();
            resumeAfter(0);
          }}>
          Approve pending
        </button>
        <button
          onClick={() => {
            getApi().services.billing.refundPurchases();
            resumeAfter(0);
          }}>
          Refund
        </button>
      </fieldset>
      <fieldset>
        <legend>Sync without Python or PostgreSQL</legend>
        <button onClick={connectInMemoryServer}>Use an in-memory server</button>
        <output>{serverText}</output>
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <OptionSelect
          label="Notification permission"
          values={['undetermined', 'granted', 'denied']}
          onChange={permission => {
            getApi().services.notifier.permission = permission;
            resumeAfter(0);
          }}
        />
        <OptionSelect
          label="Biometry"
          values={['none', 'face', 'fingerprint']}
          onChange={kind => {
            getApi().services.biometrics.kind = kind === 'none' ? null : kind;
          }}
        />
      </fieldset>
    </aside>
  );
}
