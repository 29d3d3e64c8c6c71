import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { WorkspaceProfile } from '@/src/api/workspaces';
import { useLanguage } from '@/src/i18n/use-language';
import { createPhoneSchema, formatPhone } from '@/src/lib/phone';
import { createNamePairSchema } from '@/src/lib/text-rules';

const EMPTY_PROFILE: WorkspaceProfile = { nameEn: '', nameAr: '', phone: '', logoUrl: null, bannerUrl: null };

export function useRestaurantForm({ nameEn, nameAr, phone, logoUrl, bannerUrl }: WorkspaceProfile = EMPTY_PROFILE) {
  const { t } = useTranslation();
  const schema = createNamePairSchema(t, useLanguage()).safeExtend({
    phone: createPhoneSchema(t),
    logoUrl: z.string().nullable(),
    bannerUrl: z.string().nullable(),
  });
  return useForm<WorkspaceProfile>({
    resolver: zodResolver(schema),
    defaultValues: { nameEn, nameAr, phone: formatPhone(phone), logoUrl, bannerUrl },
  });
}
