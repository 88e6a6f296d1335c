import { type ReactElement, useEffect, useState } from 'react';
import accounts from '../test-accounts.json';
import { API_URL } from './config';

const POLL_INTERVAL_MS = 1000;

function CopyButton({ text }: { text: string }): ReactElement {
  return (
    <button className="copy" title="Copy" onClick={() => navigator.clipboard.writeText(text)}>
      {text}
    </button>
  );
}

export function AccountList(): ReactElement {
  return (
    <section>
      <h2>Test accounts</h2>
      {accounts.map(({ name, description, phone, password }) => (
        <p key={phone}>
          <span>
            <b>{name}</b>
            <small>{description}</small>
          </span>
          <CopyButton text={phone} />
          <CopyButton text={password} />
        </p>
      ))}
    </section>
  );
}

export function SmsInbox(): ReactElement {
  const [messages, setMessages] = useState<{ phone: string; code: string }[] | null>([]);
  useEffect(() => {
    const timer = setInterval(() => {
      fetch(`${API_URL}/dev/sms`)
        .then(response => response.json())
        .then(
          ({ items }) => setMessages(items.slice(0, 3)),
          () => setMessages(null),
        );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <section>
      <h2>SMS inbox</h2>
      {!messages?.length && <small>{messages ? 'Codes appear here.' : `No server answers at ${API_URL}.`}</small>}
      {messages?.map(({ phone, code }) => (
        <p key={phone + code}>
          <span>{phone}</span>
          <CopyButton text={code} />
        </p>
      ))}
    </section>
  );
}
