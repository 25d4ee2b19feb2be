import type { ReactElement } from 'react';
import { PageTitle } from '../../components/molecules/PageTitle';
import type { GroupType } from '../../features/groups/group';
import { getJuzPages } from '../../features/quran/juzPages';
import { useGroupText } from '../../hooks/useGroupText';

/** Keeps "Pages 102–121" on one line, with a no-break space and word joiners. */
function preventLineBreak(text: string): string {
  return text.replace(' ', '\u00a0').replace('–', '\u2060–\u2060');
}

export function JuzTitle({ type, index }: { type: GroupType; index: number }): ReactElement {
  const { getIndexName, getPagesName, getVersesName } = useGroupText();
  const pages = type === 'quran' ? getJuzPages(index) : undefined;
  return (
    <PageTitle
      title={getIndexName(type, index)}
      subtitle={pages && `${getVersesName(pages)} · ${preventLineBreak(getPagesName(pages))}`}
    />
  );
}
