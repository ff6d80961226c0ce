import { createElement } from 'react';

/* Libraries that open a system dialog. A test sets the dialog's outcome on the mock function. */

export const imagePickerLibrary = {
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
};

export const documentPickerLibrary = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: unknown) =>
    typeof error === 'object' && error !== null && 'code' in error,
};

/** The user cancels every share, which throws unless `failOnCancel` is false. */
export const shareLibrary = {
  open: jest.fn(async ({ failOnCancel = true }: { failOnCancel?: boolean }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  }),
};

export const dateTimePickerLibrary = {
  __esModule: true,
  default: (props: object) => createElement('RNDateTimePicker', props),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
};
