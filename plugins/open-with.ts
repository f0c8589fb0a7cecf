import type { ConfigPlugin } from 'expo/config-plugins';

/** A type that conformed to text would open in Quick Look instead of in the app. */
const declaration = (identifier: string, extension: string, description: string): object => ({
  UTTypeIdentifier: identifier,
  UTTypeDescription: description,
  UTTypeConformsTo: ['public.data', 'public.content'],
  UTTypeTagSpecification: { 'public.filename-extension': [extension] },
});

/** Other makers' formats that iOS does not know. */
const FOREIGN_TYPES = [
  ['com.adobe.cube', 'cube', 'Cube LUT'],
  ['com.adobe.xmp', 'xmp', 'Lightroom preset'],
  ['com.adobe.lightroom-template', 'lrtemplate', 'Lightroom Classic preset'],
] as const;
const SYSTEM_TYPES = ['public.zip-archive', 'com.adobe.raw-image'];

/** Android goes by MIME type, and a sender that does not know an extension gives the first. */
const MIME_TYPES = [
  'application/octet-stream',
  'application/json',
  'application/rdf+xml',
  'application/xml',
  'application/zip',
  'application/x-zip-compressed',
  'image/x-adobe-dng',
  'text/plain',
  'text/xml',
];

function infoPlistFor(ownType: string): object {
  const opens = (name: string, rank: string, types: string[]): object => ({
    CFBundleTypeName: name,
    LSHandlerRank: rank,
    LSItemContentTypes: types,
  });
  return {
    UTExportedTypeDeclarations: [declaration(ownType, 'mypreset', 'Preset')],
    UTImportedTypeDeclarations: FOREIGN_TYPES.map(([type, extension, name]) =>
      declaration(type, extension, name),
    ),
    CFBundleDocumentTypes: [
      opens('Preset', 'Owner', [ownType]),
      opens(
        'LUT or Lightroom preset',
        'Default',
        FOREIGN_TYPES.map(([type]) => type),
      ),
      opens('Preset pack', 'Alternate', SYSTEM_TYPES),
    ],
    // Without this, a tap in Files shows a preview and the app is only in its share sheet.
    LSSupportsOpeningDocumentsInPlace: true,
  };
}

/** Tapping a file that the app imports opens the app. `src/app/+native-intent.ts` receives it. */
const withOpenWith: ConfigPlugin = ({ ios = {}, android = {}, ...config }) => ({
  ...config,
  ios: {
    ...ios,
    infoPlist: { ...ios.infoPlist, ...infoPlistFor(`${ios.bundleIdentifier}.mypreset`) },
  },
  android: {
    ...android,
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },
});

export default withOpenWith;
