import { api } from '../api';
import { writesOf } from './endpoints';

const UPLOAD_DEADLINE_MS = 2 * 60_000;

function logoUpload(image) {
  const body = new FormData();
  body.append('logo', image.part);
  return { url: '/operator/logo', body, timeout: UPLOAD_DEADLINE_MS };
}

export const {
  useSettingsQuery,
  useSaveSettingsMutation,
  useUploadLogoMutation,
  useRemoveLogoMutation,
  useMakeFeedKeyMutation,
} = api.injectEndpoints({
  endpoints(build) {
    const { write } = writesOf(build, 'Operator');
    return {
      settings: build.query({ query: () => '/operator', providesTags: ['Operator'] }),
      saveSettings: write((body) => ({ url: '/operator', method: 'PATCH', body })),
      uploadLogo: write(logoUpload),
      removeLogo: write(() => ({ url: '/operator/logo', method: 'DELETE' })),
      makeFeedKey: write(() => ({ url: '/operator/feed-key', body: {} })),
    };
  },
});
