import type { ActivityEntry } from '@/src/api/schema';
import { formatBranchNames } from '@/src/i18n/format-branch-names';
import { formatDate } from '@/src/i18n/format-date';
import { formatDuration } from '@/src/i18n/format-duration';
import { i18n } from '@/src/i18n/i18n';
import { isolateLtr, isolateText } from '@/src/lib/bidi';
import { DAY_MS } from '@/src/lib/duration';
import { localizeName, type Language } from '@/src/lib/language';
import { formatMoney } from '@/src/lib/money';
import { formatQatarTime, getQatarDate } from '@/src/lib/qatar-time';

const KINDS_WITH_ROLE: ActivityEntry['kind'][] = ['invite_sent', 'member_joined', 'role_changed'];
const KINDS_THAT_NAME_BRANCHES: ActivityEntry['kind'][] = ['member_assigned', 'member_unassigned'];

function formatWeekday(weekday: number): string {
  return Object.values(i18n.t('hours.weekdays', { returnObjects: true }))[weekday] ?? '';
}

/** Both dates are `YYYY-MM-DD`. */
export function formatDayHeading(date: string, today: string): string {
  const todayMs = Date.parse(today);
  if (date === today) return i18n.t('activity.today');
  if (date === getQatarDate(todayMs - DAY_MS)) return i18n.t('activity.yesterday');
  const weekday = formatWeekday(new Date(date).getUTCDay());
  return i18n.t('activity.weekdayAndDate', { weekday, date: formatDate(date, todayMs) });
}

function formatItem({ product, option }: ActivityEntry, language: Language): string {
  if (!product) return '';
  const productName = isolateText(localizeName(product, language));
  if (!option) return productName;
  return i18n.t('activity.optionOfProduct', {
    option: isolateText(localizeName(option, language)),
    product: productName,
  });
}

/** Every name in the result is wrapped by `isolateText`. */
export function formatSentence(entry: ActivityEntry, language: Language): string {
  return i18n.t(`activity.sentences.${entry.kind}`, {
    actor: isolateText(entry.actorName),
    member: isolateText(entry.memberName ?? ''),
    invitee: entry.inviteEmail ? isolateText(entry.inviteEmail) : i18n.t('activity.deletedAccount'),
    item: formatItem(entry, language),
    branches: formatBranchNames(entry.branches, language),
    duration: formatDuration(entry.extraPrepMinutes ?? 0),
  });
}

/** Never "tomorrow" or "yesterday", which would be ambiguous under the heading of a past day. */
function formatEndTime(until: string, createdAt: string): string {
  const time = formatQatarTime(until);
  const date = getQatarDate(until);
  if (date === getQatarDate(createdAt)) return time;
  return i18n.t('common.dateAt', { date: formatDate(date, Date.parse(createdAt)), time });
}

/** The values of the change, for the line below the sentence. */
export function formatValues(entry: ActivityEntry): string | undefined {
  const { kind, oldPriceQar, newPriceQar, until, role, weekdays } = entry;
  if (oldPriceQar && newPriceQar) {
    return i18n.t('activity.priceChange', {
      oldPrice: isolateLtr(formatMoney(oldPriceQar)),
      newPrice: isolateLtr(formatMoney(newPriceQar)),
    });
  }
  if (until) return i18n.t('activity.until', { time: formatEndTime(until, entry.createdAt) });
  if (kind === 'paused') return i18n.t('activity.untilResumed');
  if (kind === 'hours_changed') return weekdays.map(formatWeekday).join(i18n.t('common.listSeparator'));
  if (role && KINDS_WITH_ROLE.includes(kind)) return i18n.t('activity.role', { role: i18n.t(`common.roles.${role}`) });
  return undefined;
}

/** Empty when the change has no branch, or when its sentence names them. */
export function formatBranchLine({ kind, branches }: ActivityEntry, language: Language): string {
  return KINDS_THAT_NAME_BRANCHES.includes(kind) ? '' : formatBranchNames(branches, language);
}
