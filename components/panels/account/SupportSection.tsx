import { useTranslation } from 'react-i18next';

import { Menu } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/toasts';
import { useServices } from '@/hooks/ServicesProvider';
import { openOutside } from '@/lib/links/open-outside';

export function SupportSection() {
  const { t } = useTranslation();
  const { whatsApp, email, website } = useServices().settings.support;
  const opening = (url: string, address: string) => () =>
    openOutside(url).catch(() => showToast({ message: t('profile.noAppFor', { address }) }));

  return (
    <Section title={t('profile.help')}>
      <Menu
        items={[
          {
            icon: 'logo-whatsapp',
            label: t('profile.whatsApp'),
            onPress: opening(`https://wa.me/${whatsApp.replace(/\D/g, '')}`, whatsApp),
          },
          {
            icon: 'mail-outline',
            label: t('profile.email'),
            onPress: opening(`mailto:${email}`, email),
          },
          {
            icon: 'globe-outline',
            label: t('profile.website'),
            onPress: opening(website, website),
          },
        ]}
      />
    </Section>
  );
}
