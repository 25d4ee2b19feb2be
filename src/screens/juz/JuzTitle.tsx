import type { ReactElement } from 'react';
import { PageTitle } from '../../components/molecules/PageTitle';
import type { GroupType } from '../../features/groups/group';
import { getJuzPages } from '../../features/quran/juzPages';
import { useGroupText } from '../../hooks/useGroupText';

export function JuzTitle({ type, index }: { type: GroupType; index: number }): ReactElement {
  const { getIndexName, getPagesName, getVersesName } = useGroupText();
  const pages = type === 'quran' ? getJuzPages(index) : undefined;
  return (
    <PageTitle
      title={getIndexName(type, index)}
      subtitle={pages && `${getVersesName(pages)}\n${getPagesName(pages)}`}
    />
  );
}
