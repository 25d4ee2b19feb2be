import '../../../dev/testing/mockNativeLibraries';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { pressInOrder, renderSignedInApp } from '../../../dev/testing/renderSignedInApp';

async function startDownload() {
  const { openPath } = await renderSignedInApp();
  openPath('downloads');
  await pressInOrder(/^Mishary Alafasy/, 'Download Al-Fatihah');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('the display stays on during a download', async () => {
  await startDownload();
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

test('the display may lock once no download is pending', async () => {
  await startDownload();
  await pressInOrder('Cancel the download of Al-Fatihah');
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
