import { format } from 'date-fns/format';
import { Section } from './controls';
import type { SectionProps } from './inputSections';

const SPOKEN_TEXT_COUNT = 4;

export function OutputSection({ handle, output }: SectionProps) {
  const nextScheduled = [...output.scheduledNotifications]
    .sort((a, b) => a.fireAtMs - b.fireAtMs)
    .at(0);
  const logLines = [
    ...output.spokenTexts
      .slice(-SPOKEN_TEXT_COUNT)
      .map(text => `Spoken: ${text}`),
    ...output.sharedTexts.slice(-1).map(text => `Shared: ${text}`),
    ...output.calledNumbers
      .slice(-1)
      .map(phoneNumber => `Called: ${phoneNumber}`),
    ...(nextScheduled
      ? [
          `Due ${format(nextScheduled.fireAtMs, 'EEE HH:mm')}: ${nextScheduled.notification.body}`,
        ]
      : []),
  ];

  return (
    <Section title="Output">
      {output.notifications.map(({ id, title, body, actions = [] }) => (
        <div key={id} className="simulator-notification">
          <strong>{title}</strong>
          <p>{body}</p>
          <div className="simulator-row">
            <button onClick={() => handle.pressNotification(id)}>Open</button>
            {actions.map(action => (
              <button
                key={action.id}
                onClick={() => handle.pressNotification(id, action.id)}
              >
                {action.title}
              </button>
            ))}
          </div>
        </div>
      ))}
      {logLines.map((line, index) => (
        <p key={index}>{line}</p>
      ))}
      {output.sharedFiles.slice(-1).map(({ fileName, text }) => (
        <a
          key={fileName}
          download={fileName}
          href={`data:,${encodeURIComponent(text)}`}
        >
          {fileName}
        </a>
      ))}
      {logLines.length + output.notifications.length === 0 && (
        <p className="simulator-hint">
          Speech, notifications and shared links appear here.
        </p>
      )}
    </Section>
  );
}
