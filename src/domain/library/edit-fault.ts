import { Refusal, type Problem } from '../refusal';

export const editFaults = {
  deleted: { message: 'Edit not found', detail: 'It has been deleted.' },
  damaged: {
    message: 'Edit is damaged',
    detail: 'Its adjustments can’t be read. Your photo and your other edits are not affected.',
  },
  originalMissing: {
    message: 'Original missing',
    detail: 'This photo was deleted from your library, so its edit can only be deleted.',
  },
  copyLost: {
    message: 'Photo not on this device',
    detail:
      'Your adjustments are safe. Choose Find photos and pick the photo again. If you have retouched it in your library, revert that first.',
  },
} as const satisfies Record<string, Problem>;

export type EditFault = keyof typeof editFaults;

/** Why one edit cannot be opened. */
export class EditUnavailable extends Refusal {
  readonly fault: EditFault;

  constructor(fault: EditFault) {
    super(editFaults[fault].message, editFaults[fault].detail);
    this.fault = fault;
  }
}
