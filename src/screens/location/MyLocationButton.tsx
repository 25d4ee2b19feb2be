import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Column';
import { Banner } from '../../components/molecules/Banner';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useServices } from '../../hooks/useServices';
import type { PositionFailure } from '../../services/location';
import { locateNearestTown } from '../../services/towns';
import { useChooseLocation } from './useChooseLocation';

export function MyLocationButton(): ReactElement {
  const { t } = useTranslation(['prayer', 'common']);
  const { location, content, links } = useServices();
  const chooseLocation = useChooseLocation('country');
  const showError = useErrorToast();

  const lookup = useMutation({
    mutationFn: async (): Promise<PositionFailure | null> => {
      const result = await location.getCurrentPosition();
      if ('failure' in result) return result.failure;
      chooseLocation(await locateNearestTown(content, result.position));
      return null;
    },
    onError: error => showError(error),
  });

  return (
    <Column gap="sm">
      <Button
        icon={LocateFixed}
        label={t(lookup.isPending ? 'locating' : 'useMyLocation')}
        isBusy={lookup.isPending}
        onPress={() => lookup.mutate()}
      />
      {lookup.data === 'unavailable' && (
        <Banner tone="warning" message={t('positionUnavailable')} />
      )}
      {lookup.data === 'denied' && (
        <Banner
          tone="warning"
          message={t('positionDenied')}
          action={{ label: t('common:openSettings'), onPress: links.openSystemSettings }}
        />
      )}
    </Column>
  );
}
