import Share from 'react-native-share';
import {files} from '@nativeModules/files';
import {share} from '@nativeModules/share';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fakeReactNativeFs'),
);
jest.mock('react-native-share', () => ({open: jest.fn()}));

const open = jest.mocked(Share.open);

function setUserChoice(success: boolean): void {
  open.mockImplementation(async ({failOnCancel = true}) => {
    if (!success && failOnCancel) {
      throw new Error('User did not share');
    }
    return {success, message: ''};
  });
}

it('resolves when the user dismisses shared text', async () => {
  setUserChoice(false);

  await expect(share.shareText('Note', 'Title')).resolves.toBeUndefined();
});

it.each([true, false])(
  'reports isDismissed %s for a file',
  async isDismissed => {
    setUserChoice(!isDismissed);

    expect(
      await share.shareFile(`${files.temporaryDirectory}/a.csv`, 'text/csv'),
    ).toEqual({isDismissed});
  },
);

it('percent-encodes the file URL', async () => {
  setUserChoice(true);

  await share.shareFile(`${files.temporaryDirectory}/Zoë #1.csv`, 'text/csv');

  expect(open.mock.lastCall?.[0].url).toMatch(
    /^file:\/\/\/.*\/Zo%C3%AB%20%231\.csv$/,
  );
});

it('refuses a file that the Android share provider cannot serve', async () => {
  await expect(
    share.shareFile(`${files.audioDirectory}/a.m4a`, 'audio/mp4'),
  ).rejects.toThrow(RangeError);
});
