import { pluralize } from '@app/domain/formatting';
import type { ConfirmationOptions } from '@app/services/DialogPresenter';

export function describeFailedPhotos(photoCount: number): string {
  return `We couldn’t add ${pluralize(photoCount, 'photo')}.`;
}

export function describeSavedBatch(
  spaceName: string,
  savedCount: number,
  failedCount: number,
): string {
  const sentences = [
    savedCount > 0 && `Added ${pluralize(savedCount, 'item')} to ${spaceName}.`,
    failedCount > 0 && describeFailedPhotos(failedCount),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function createDiscardConfirmation(
  photoCount: number,
  unnamedCount: number,
): ConfirmationOptions {
  return {
    title:
      unnamedCount > 0
        ? `Discard ${pluralize(unnamedCount, 'unnamed photo')}?`
        : 'Discard your changes?',
    message:
      photoCount > unnamedCount
        ? 'The items you already named are saved.'
        : 'Nothing has been added to this space yet.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep going',
    isDestructive: true,
  };
}
