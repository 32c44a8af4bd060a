import { resolvePhotoPath } from './photoPath';

it.each(['', 'photos', 'photos/', 'photos/../tuckaway.db'])(
  'refuses to resolve the photoPath "%s"',
  photoPath => {
    expect(() => resolvePhotoPath('/documents', photoPath)).toThrow(
      'Invalid photoPath',
    );
  },
);
