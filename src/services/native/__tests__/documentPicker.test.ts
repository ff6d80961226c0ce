import { documentPickerLibrary } from '../../../../dev/testing/nativeLibraries';
import { documentPicker } from '../documentPicker';

const { pick, keepLocalCopy } = documentPickerLibrary;

beforeEach(() => {
  pick.mockResolvedValue([{ name: '花园.json', uri: 'content://documents/1' }]);
});

it('returns the original name and the decoded path of the copy', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///my%20cache/1/picked-document' },
  ]);
  expect(await documentPicker.pick()).toEqual({
    name: '花园.json',
    path: '/my cache/1/picked-document',
  });
});

it('returns null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await documentPicker.pick()).toBeNull();
});

it('rejects when the copy resolves with an error status', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space' }]);
  await expect(documentPicker.pick()).rejects.toThrow('No space');
});
