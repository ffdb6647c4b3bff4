import { SERVER_URL } from '../../preview/environment';
import { Section } from './controls';
import type { SectionProps } from './inputSections';

const TEST_EMAIL = 'walker@example.com';

export function AccountSection({ handle, output }: SectionProps) {
  const shareUrl = output.sharedTexts.at(-1)?.match(/http\S+/)?.[0];
  return (
    <Section title="Account">
      <div className="simulator-row">
        <button onClick={() => handle.signIn(TEST_EMAIL)}>Test login</button>
        <a href={`${SERVER_URL}/dev/mailbox`} target="_blank">
          Mailbox
        </a>
      </div>
      {shareUrl && (
        <div className="simulator-row">
          <button onClick={() => handle.openLink(shareUrl)}>
            Watch in the app
          </button>
          <a href={shareUrl} target="_blank">
            Watch in a browser
          </a>
        </div>
      )}
    </Section>
  );
}
