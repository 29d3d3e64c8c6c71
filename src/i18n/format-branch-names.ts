import type { Branch } from '@/src/api/schema';
import { isolateText } from '@/src/lib/bidi';
import { localizeName, type Language } from '@/src/lib/language';

import { i18n } from './i18n';

export function formatBranchNames(branches: Pick<Branch, 'nameEn' | 'nameAr'>[], language: Language): string {
  return branches.map((branch) => isolateText(localizeName(branch, language))).join(i18n.t('common.listSeparator'));
}
