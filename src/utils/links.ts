import { getLocales } from 'expo-localization';
import {
  type CountryCode,
  findPhoneNumbersInText,
  parsePhoneNumberFromString,
  isSupportedCountry,
} from 'libphonenumber-js';
import { find as findLinks } from 'linkifyjs';
import { Linking } from 'react-native';

import { showToast } from './toast';

// Requesters write the text, so a link must not be able to start an arbitrary app.
const ALLOWED_URL_PATTERN = /^(https?|mailto):/i;

export type TextSegment = { text: string; url?: string };
type LinkMatch = { start: number; end: number; url: string };

function findUrls(text: string): LinkMatch[] {
  return findLinks(text, { defaultProtocol: 'https' })
    .filter(({ href }) => ALLOWED_URL_PATTERN.test(href))
    .map(({ start, end, href }) => ({ start, end, url: href }));
}

/** Returns the device's region, which applies to a phone number without a country code. */
function getRegion(): CountryCode | undefined {
  const regionCode = getLocales()[0]?.regionCode ?? '';
  return isSupportedCountry(regionCode) ? regionCode : undefined;
}

function findPhoneNumbers(text: string): LinkMatch[] {
  return findPhoneNumbersInText(text, getRegion()).map(({ startsAt, endsAt, number }) => ({
    start: startsAt,
    end: endsAt,
    url: number.getURI(),
  }));
}

/** Splits `text` into plain segments and web, mail and phone links. */
export function splitLinks(text: string): TextSegment[] {
  const matches = [...findUrls(text), ...findPhoneNumbers(text)].sort((a, b) => a.start - b.start);
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end, url } of matches) {
    if (start < offset) continue;
    segments.push({ text: text.slice(offset, start) }, { text: text.slice(start, end), url });
    offset = end;
  }
  segments.push({ text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}

/** Returns the mailto: or tel: URL of a requester's `contact`, which can also be a plain id. */
export function getContactUrl(contact: string): string | undefined {
  const mailUrl = findUrls(contact).find(({ url }) => url === `mailto:${contact}`)?.url;
  const phoneNumber = parsePhoneNumberFromString(contact, {
    defaultCountry: getRegion(),
    extract: false,
  });
  return mailUrl ?? (phoneNumber?.isPossible() ? phoneNumber.getURI() : undefined);
}

export function openUrl(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast('No app on this phone can open that.', { tone: 'error' }),
  );
}
