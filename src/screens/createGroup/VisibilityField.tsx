import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LabelledField } from '../../components/molecules/LabelledField';
import { OptionList } from '../../components/molecules/OptionList';
import type { Visibility } from '../../features/groups/group';

type Props = { value: Visibility; onChange: (value: Visibility) => void };

export function VisibilityField(props: Props): ReactElement {
  const { t } = useTranslation('groups');
  return (
    <LabelledField label={t('visibility')}>
      <OptionList
        {...props}
        label={t('visibility')}
        options={[
          { value: 'private', icon: Lock, title: t('private'), subtitle: t('privateHint') },
          { value: 'public', icon: Globe, title: t('public'), subtitle: t('publicHint') },
        ]}
      />
    </LabelledField>
  );
}
