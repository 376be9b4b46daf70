import { useStore } from 'zustand';
import type { Share } from '../fakes/deviceState';
import type { PreviewControls } from '../preview/previewControls';
import { Section } from './fields';

function ShareItem({ message, file }: Share) {
  return (
    <article>
      {file?.mimeType.startsWith('image/') && <img src={file.uri} alt="" />}
      {message}
      {file && (
        <a href={file.uri} download={file.name}>
          {file.name}
        </a>
      )}
    </article>
  );
}

export function ActivitySection({ device }: PreviewControls) {
  const state = useStore(device);
  const { notifications, reminders, shares, savedPhotos, clipboardText } =
    state;
  const messages = [...notifications, ...reminders];
  const events = [
    ...state.openedUrls.map(url => `Opened ${url}`),
    ...state.openedSettings.map(name => `Opened the ${name} settings`),
    ...state.errorMessages.map(message => `Crash report: ${message}`),
    ...(clipboardText === null ? [] : [`Copied ${clipboardText}`]),
  ];

  return (
    <>
      <Section title="Notifications">
        {messages.length === 0 && <p>None shown or scheduled.</p>}
        {messages.map(message => (
          <article key={message.id}>
            <strong>{message.title}</strong>
            {message.body}
            <div className="row">
              <small>
                {'timestamp' in message
                  ? new Date(Number(message.timestamp)).toLocaleString()
                  : 'Shown'}
              </small>
              <button onClick={() => device.tapNotification(message)}>
                Tap
              </button>
            </div>
          </article>
        ))}
      </Section>
      <Section title="Shares and system">
        {shares.length + savedPhotos.length + events.length === 0 && (
          <p>Shared links and files appear here.</p>
        )}
        {shares.map((share, index) => (
          <ShareItem key={index} {...share} />
        ))}
        {savedPhotos.map((photo, index) => (
          <ShareItem key={index} message="Saved to the library" file={photo} />
        ))}
        {events.map((event, index) => (
          <p key={index}>{event}</p>
        ))}
      </Section>
    </>
  );
}
