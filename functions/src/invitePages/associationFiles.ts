import { androidCertificateFingerprint, appleTeamId } from '../settings';

const APPLICATION_ID = 'app.halqa';

/** Lets Android open this host's links in the app. The manifest limits them to /join/. */
export function createAssetLinks(): object {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APPLICATION_ID,
        sha256_cert_fingerprints: [androidCertificateFingerprint.value()],
      },
    },
  ];
}

export function createAppleAssociation(): object {
  return {
    applinks: {
      details: [
        { appIDs: [`${appleTeamId.value()}.${APPLICATION_ID}`], components: [{ '/': '/join/*' }] },
      ],
    },
  };
}
