import { useState, type ReactElement } from 'react';
import { Button } from '../../components/atoms/Button';
import { RadioMark } from '../../components/atoms/RadioMark';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { PageTitle } from '../../components/molecules/PageTitle';
import { Screen } from '../../components/organisms/Screen';
import type { Member } from '../../features/groups/group';
import { useGroup } from '../../hooks/useGroups';
import { MemberList } from './MemberList';

type Props = {
  groupId: string;
  title: string;
  subtitle: string;
  /** A member who cannot be chosen, and the text that says why. */
  excluded?: { userId: string | null | undefined; note: string };
  action: { isPending: boolean; error: unknown };
  getConfirmLabel: (name: string) => string;
  onConfirm: (userId: string) => void;
};

/** A whole screen on which the user chooses one member and confirms. */
export function MemberPicker(props: Props): ReactElement {
  const { groupId, title, subtitle, excluded, action } = props;
  const group = useGroup(groupId).data;
  const [chosen, setChosen] = useState<Member | null>(null);

  const footer = chosen && (
    <>
      <ErrorBanner error={action.error} />
      <Button
        label={props.getConfirmLabel(chosen.displayName)}
        isBusy={action.isPending}
        onPress={() => props.onConfirm(chosen.userId)}
      />
    </>
  );

  return (
    <Screen header={{ title: group?.title }} footer={footer} hasOwnScroll>
      <MemberList
        groupId={groupId}
        header={<PageTitle title={title} subtitle={subtitle} />}
        getRowProps={member => {
          if (member.userId === excluded?.userId) return { subtitle: excluded.note };
          const isChosen = member.userId === chosen?.userId;
          return {
            role: 'radio',
            'aria-checked': isChosen,
            trailing: <RadioMark isChecked={isChosen} />,
            onPress: () => setChosen(member),
          };
        }}
      />
    </Screen>
  );
}
