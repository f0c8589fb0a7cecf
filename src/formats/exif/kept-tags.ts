export type TagType = 'byte' | 'text' | 'short' | 'long' | 'ratio' | 'opaque' | 'signedRatio';

export interface Tag {
  readonly id: number;
  readonly type: TagType;
}

/** Text is its bytes, and a ratio is a numerator followed by a denominator. */
export interface TagValue extends Tag {
  readonly numbers: readonly number[];
}

/**
 * All that an export may say about its source. Whatever is not listed stays behind: serial
 * numbers, the owner's name, maker notes, the thumbnail, XMP and IPTC.
 */
export const keptTags = {
  camera: {
    Make: { id: 0x010f, type: 'text' },
    Model: { id: 0x0110, type: 'text' },
  },
  capture: {
    ExposureTime: { id: 0x829a, type: 'ratio' },
    FNumber: { id: 0x829d, type: 'ratio' },
    ISOSpeedRatings: { id: 0x8827, type: 'short' },
    DateTimeOriginal: { id: 0x9003, type: 'text' },
    DateTimeDigitized: { id: 0x9004, type: 'text' },
    OffsetTimeOriginal: { id: 0x9011, type: 'text' },
    OffsetTimeDigitized: { id: 0x9012, type: 'text' },
    ExposureBiasValue: { id: 0x9204, type: 'signedRatio' },
    FocalLength: { id: 0x920a, type: 'ratio' },
    SubSecTimeOriginal: { id: 0x9291, type: 'text' },
    FocalLengthIn35mmFilm: { id: 0xa405, type: 'short' },
    LensSpecification: { id: 0xa432, type: 'ratio' },
    LensMake: { id: 0xa433, type: 'text' },
    LensModel: { id: 0xa434, type: 'text' },
  },
  location: {
    GPSLatitudeRef: { id: 0x0001, type: 'text' },
    GPSLatitude: { id: 0x0002, type: 'ratio' },
    GPSLongitudeRef: { id: 0x0003, type: 'text' },
    GPSLongitude: { id: 0x0004, type: 'ratio' },
    GPSAltitudeRef: { id: 0x0005, type: 'byte' },
    GPSAltitude: { id: 0x0006, type: 'ratio' },
  },
} as const satisfies Record<string, Record<string, Tag>>;

export type Metadata = Readonly<Record<keyof typeof keptTags, readonly TagValue[]>>;
