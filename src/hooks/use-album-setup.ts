import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '@/src/providers/services.provider';

import { useToast } from './use-toast';

type PremiumFeature = 'album' | 'favorites';

export interface AlbumSetup {
  dialog: 'confirmation' | 'access' | null;
  isEnabling: boolean;
  /** Leads through the Paywall, the confirmation and photo access, as far as each is needed. */
  requestFeature(feature: PremiumFeature): void;
  confirmAlbum(): void;
  closeDialog(): void;
}

export function useAlbumSetup(): AlbumSetup {
  const navigation = useNavigation();
  const { albumService, entitlementService, settingsService } = useServices();
  const { showErrorToast } = useToast();
  const [dialog, setDialog] = useState<AlbumSetup['dialog']>(null);
  const featureAfterPaywall = useRef<PremiumFeature | null>(null);

  const { mutate: continueSetup, variables: requestedFeature } = useMutation({
    async mutationFn(feature: PremiumFeature) {
      const access = await albumService.refreshAccess();
      if (access === 'limited' || access === 'denied') {
        setDialog('access');
      } else if (access === 'undetermined' || !settingsService.getSettings().albumEnabled) {
        setDialog('confirmation');
      } else if (feature === 'favorites') {
        await settingsService.updateSettings({ favoritesEnabled: true });
      }
    },
    onError: showErrorToast,
  });

  const enabling = useMutation({
    mutationFn: () => albumService.enableAlbum({ withFavorites: requestedFeature === 'favorites' }),
    onSuccess: access => setDialog(access === 'full' ? null : 'access'),
    onError(error) {
      setDialog(null);
      showErrorToast(error);
    },
  });

  useFocusEffect(
    useCallback(() => {
      const feature = featureAfterPaywall.current;
      featureAfterPaywall.current = null;
      if (feature && entitlementService.getEntitlement().premiumActive) {
        continueSetup(feature);
      }
    }, [continueSetup, entitlementService]),
  );

  return {
    dialog,
    isEnabling: enabling.isPending,
    requestFeature(feature) {
      if (entitlementService.getEntitlement().premiumActive) {
        continueSetup(feature);
      } else {
        featureAfterPaywall.current = feature;
        navigation.navigate('Paywall');
      }
    },
    confirmAlbum: () => enabling.mutate(),
    closeDialog: () => setDialog(null),
  };
}
