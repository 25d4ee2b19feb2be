import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Deferred } from '../../components/atoms/Deferred';
import { Icon } from '../../components/atoms/Icon';
import { ListRow } from '../../components/molecules/ListRow';
import { ListSection } from '../../components/molecules/ListSection';
import { Screen } from '../../components/organisms/Screen';
import { CREDIT_SECTIONS, CREDITS, type Credit } from '../../features/content/credits';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useServices } from '../../hooks/useServices';

function CreditRow({ subject, source, terms, url }: Credit): ReactElement {
  const { t } = useTranslation('credits');
  const { links } = useServices();
  const showError = useErrorToast();
  const termsText = 'license' in terms ? terms.license : t(terms.notice);
  const row = { title: t(subject), subtitle: `${source}\n${termsText}` };
  if (!url) return <ListRow {...row} />;
  return (
    <ListRow
      {...row}
      role="link"
      trailing={<Icon icon={ExternalLink} size={20} isDirectional />}
      onPress={() => links.openUrl(url).catch(showError)}
    />
  );
}

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('credits');
  return (
    <Screen header={{ title: t('title') }}>
      <AppText color="textMuted">{t('intro')}</AppText>
      <Deferred>
        {CREDIT_SECTIONS.map(section => (
          <ListSection key={section} title={t(`${section}Section`)}>
            {CREDITS[section].map((credit, index) => (
              <CreditRow key={index} {...credit} />
            ))}
          </ListSection>
        ))}
        <AppText variant="caption" color="textMuted">
          {t('footnote')}
        </AppText>
      </Deferred>
    </Screen>
  );
}
