import { writeClipboard } from '../device/clipboard';
import { knowsIfLinksOpen, mapScheme, openLink } from '../device/linking';
import { canShareText, offerFile, offerText } from '../device/share';
import { mailAsText, mailLink } from '../rules/handoffs/mailLinks';
import { mapLink } from '../rules/handoffs/mapLinks';
import { phoneLink, readPhone } from '../rules/handoffs/phoneLinks';
import type { Mail, SharedFile, SharedText } from '../types/handoffs';
import { showToast, type ToastAction } from './toasts';

// Every handoff raises its own toasts, never rejects, and resolves with whether
// the content left the app. None can know that it was then sent.

function reportNoApp(actions: ToastAction[]): void {
  showToast({
    kind: 'failure',
    title: 'No app available to open this',
    actions,
  });
}

/** `next` is offered on the toast that confirms the copy. */
export async function copyText(
  text: string,
  next: ToastAction[] = [],
): Promise<boolean> {
  try {
    await writeClipboard(text);
    showToast({ kind: 'success', title: 'Copied', actions: next });
    return true;
  } catch {
    showToast({
      kind: 'failure',
      title: 'Could not copy',
      description: 'Allow this app to use the clipboard, then try again.',
    });
    return false;
  }
}

function copying(
  noun: string,
  text: string,
  next?: ToastAction[],
): ToastAction {
  return { label: `Copy ${noun}`, onPress: () => copyText(text, next) };
}

export async function shareText(shared: SharedText): Promise<boolean> {
  try {
    await offerText(shared);
    return true;
  } catch {
    reportNoApp([copying('text', shared.text)]);
    return false;
  }
}

function sharing(shared: SharedText): ToastAction[] {
  return canShareText
    ? [{ label: 'Share', onPress: () => shareText(shared) }]
    : [];
}

/** `asText` is offered for copying if the file cannot be shared. */
export async function shareFile(
  file: SharedFile,
  asText?: string,
): Promise<boolean> {
  try {
    await offerFile(file);
    return true;
  } catch {
    showToast({
      kind: 'failure',
      title: 'Could not share the file',
      description: 'Check that the device has free space, then try again.',
      actions: asText === undefined ? [] : [copying('text', asText)],
    });
    return false;
  }
}

type Handoff = {
  link: string;
  app: string;
  copy: ToastAction;
  /** Offered beside `copy` when no app takes the link. */
  fallbacks?: ToastAction[];
  /** The link may seem to open and still lead nowhere. */
  isUncertain?: boolean;
};

async function handOver({
  link,
  app,
  copy,
  fallbacks = [],
  isUncertain = !knowsIfLinksOpen,
}: Handoff): Promise<boolean> {
  const isOpened = await openLink(link);
  if (!isOpened) {
    reportNoApp([copy, ...fallbacks]);
  } else if (isUncertain) {
    showToast({
      kind: 'info',
      title: `Opening your ${app} app`,
      description: 'If that does not work, copy instead.',
      actions: [copy],
    });
  }
  return isOpened;
}

export async function callNumber(typed: string): Promise<boolean> {
  const phone = readPhone(typed);
  const copy = copying('number', typed);
  if (!phone) {
    showToast({
      kind: 'failure',
      title: 'Could not dial this',
      description: `“${typed}” does not read as one phone number.`,
      actions: [copy],
    });
    return false;
  }
  return handOver({ link: phoneLink(phone), app: 'phone', copy });
}

export function openMap(address: string): Promise<boolean> {
  return handOver({
    link: mapLink(address, mapScheme()),
    app: 'maps',
    copy: copying('address', address),
  });
}

/** Once the body is copied, an addressed mail can be opened to paste it into. */
function offerLongMail(mail: Mail): void {
  const addressed = { ...mail, body: '' };
  const whole = { subject: mail.subject, text: mailAsText(mail) };
  showToast({
    kind: 'info',
    title: 'Too long for an e-mail link',
    description: 'Copy the whole message, then paste it into an e-mail.',
    actions: [
      mailLink(addressed)
        ? copying('message', mail.body, [
            { label: 'Open e-mail', onPress: () => composeMail(addressed) },
          ])
        : copying('message', whole.text),
      ...sharing(whole),
    ],
  });
}

export async function composeMail(mail: Mail): Promise<boolean> {
  const link = mailLink(mail);
  if (!link) {
    offerLongMail(mail);
    return false;
  }
  const [noun, text] =
    mail.to && !mail.body
      ? ['address', mail.to]
      : ['message', mailAsText(mail)];
  return handOver({
    link,
    app: 'mail',
    copy: copying(noun, text),
    fallbacks: sharing({ subject: mail.subject, text }),
    // A mail app with no account opens like any other.
    isUncertain: true,
  });
}
